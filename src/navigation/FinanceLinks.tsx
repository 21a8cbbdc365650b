import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '../components/SettingsRow';

/** Rows that open Payments and Sales, which have no tab or sidebar entry. */
export function FinanceLinks() {
  const { t } = useTranslation(['payments', 'sales']);
  const navigation = useNavigation();

  return (
    <>
      <SettingsRow
        icon="wallet-outline"
        title={t('title')}
        subtitle={t('summary')}
        onPress={() => navigation.navigate('Payments')}
      />
      <SettingsRow
        icon="bar-chart-outline"
        title={t('sales:title')}
        subtitle={t('sales:summary')}
        onPress={() => navigation.navigate('Sales')}
      />
    </>
  );
}
