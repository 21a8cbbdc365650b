import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { openSection } from '../../../navigation/openSection';
import { selectHasOrders, useAppSelector, useShop } from '../../../store';

/** Before the first order, the setup checklist asks for bank details instead. */
export function BankDetailsBanner() {
  const { t } = useTranslation('dashboard');
  const { bankInfo } = useShop();
  const hasOrders = useAppSelector(selectHasOrders);
  if (bankInfo || !hasOrders) {
    return null;
  }

  return (
    <Banner
      tone="warning"
      icon="card-outline"
      message={t('bankBanner.message')}
      action={{
        label: t('bankBanner.action'),
        onPress: () => openSection('Settings', { selectedId: 'bank' }),
      }}
    />
  );
}
