import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionBar } from '../../../../components/ActionBar';
import { Banner } from '../../../../components/Banner';
import { SubmitButton } from '../../../../components/form/FormActions';
import { Column } from '../../../../components/Stack';
import { Text } from '../../../../components/Text';
import { formatWon } from '../../../../domain/money';
import { translateErrorCode, useLanguage } from '../../../../i18n';
import { usePricedOrder } from '../../hooks/usePricedOrder';
import type { OrderValues } from '../../orderForm';

/** The running total beside the save button, under the reason for a failed save. */
export function SaveBar({ isDisabled }: { isDisabled: boolean }) {
  const { t } = useTranslation('orders');
  const language = useLanguage();
  const { status, errors, submitCount } = useFormikContext<OrderValues>();
  const { total } = usePricedOrder();
  const hasInvalidFields = submitCount > 0 && Object.keys(errors).length > 0;
  const errorMessage = hasInvalidFields ? translateErrorCode('invalid_fields') : status;

  return (
    <View>
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
      <ActionBar>
        <Column
          fill
          accessible
          role="status"
          aria-label={`${t('editor.total')} ${formatWon(total, language)}`}
        >
          <Text variant="caption" color="secondaryText">
            {t('editor.total')}
          </Text>
          <Text variant="section" color={total < 0 ? 'danger' : 'text'} numberOfLines={1}>
            {formatWon(total, language)}
          </Text>
        </Column>
        <SubmitButton
          icon="checkmark"
          label={t('editor.save')}
          disabled={isDisabled}
          style={styles.button}
        />
      </ActionBar>
    </View>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 168 },
});
