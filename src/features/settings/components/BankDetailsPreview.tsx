import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Shop } from '../../../api/generated';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { formatWon } from '../../../domain/money';
import { useShop } from '../../../store';
import { palette, radii, spacing } from '../../../theme';

const SAMPLE_TOTAL = 32_000;

/** The enclosing form's values, arranged like the order page's payment card. */
export function BankDetailsPreview() {
  const { t } = useTranslation('settings');
  const { language } = useShop();
  const { values } = useFormikContext<Pick<Shop, 'bankInfo' | 'paymentDeadlineHours'>>();
  const bankInfo = values.bankInfo.trim();
  const hours = values.paymentDeadlineHours;

  if (bankInfo === '') {
    return null;
  }
  return (
    <Card title={t('bank.preview')} description={t('bank.previewHint')}>
      <Column gap="sm" style={styles.payment}>
        <Text variant="label" color="secondaryText">
          {t('bank.customerText.title', { lng: language })}
        </Text>
        <Text variant="page">{formatWon(SAMPLE_TOTAL, language)}</Text>
        {hours !== null && (
          <Text variant="small">{t('bank.customerText.deadline', { lng: language, hours })}</Text>
        )}
        <Text variant="bodyStrong" style={styles.account}>
          {bankInfo}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  payment: {
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: palette.accentBorder,
    borderRadius: radii.md,
    backgroundColor: palette.accentTint,
  },
  account: { padding: spacing.md, borderRadius: radii.sm, backgroundColor: palette.card },
});
