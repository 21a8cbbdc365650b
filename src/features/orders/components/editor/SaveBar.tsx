import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { selectIsUploading } from '../../../../api/uploads';
import { ActionBar } from '../../../../components/ActionBar';
import { Banner } from '../../../../components/Banner';
import { SubmitButton } from '../../../../components/form/FormActions';
import { Column } from '../../../../components/Stack';
import { Text } from '../../../../components/Text';
import { formatWon } from '../../../../domain/money';
import { useLanguage } from '../../../../i18n';
import { useAppSelector } from '../../../../store';
import { usePricedOrder } from '../../hooks/usePricedOrder';
import type { OrderValues } from '../../orderValues';

const SECTIONS = [
  { key: 'customer', fields: ['customerName', 'phone'] },
  { key: 'items', fields: ['items', 'adjustment'] },
  { key: 'pickup', fields: ['pickupDate', 'pickupTime'] },
  { key: 'details', fields: ['answers', 'photoIds', 'depositorName', 'cashReceiptNumber', 'note'] },
] as const;

/** The running total beside the save button, under the reason for a failed save. */
export function SaveBar({ isDisabled }: { isDisabled: boolean }) {
  const { t } = useTranslation('orders');
  const language = useLanguage();
  const { status, errors, submitCount } = useFormikContext<OrderValues>();
  const { total } = usePricedOrder();
  const isUploading = useAppSelector(selectIsUploading);
  // An invalid field may be scrolled out of view, so the message names its section.
  const invalidSections = SECTIONS.filter(
    ({ fields }) => submitCount > 0 && fields.some(name => errors[name]),
  );
  const sections = invalidSections.map(({ key }) => t(`editor.${key}`)).join(', ');
  const errorMessage = sections ? t('editor.checkSections', { sections }) : status;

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
          disabled={isDisabled || isUploading}
          style={styles.button}
        />
      </ActionBar>
    </View>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 168 },
});
