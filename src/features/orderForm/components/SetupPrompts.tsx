import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { openSection } from '../../../navigation/openSection';
import { selectMenuItems, useAppSelector, useShop } from '../../../store';
import { hasSellerDetails } from '../../settings/sellerDetails';

/** Names what the order page still lacks. None of it blocks publishing. */
export function SetupPrompts() {
  const { t } = useTranslation('orderForm');
  const shop = useShop();
  const hasActiveItem = useAppSelector(selectMenuItems).some(item => item.active);

  return (
    <>
      {!hasActiveItem && (
        <Banner
          isInset
          tone="warning"
          message={t('prompts.emptyMenu')}
          action={{ label: t('prompts.openMenu'), onPress: () => openSection('Menu') }}
        />
      )}
      {!hasSellerDetails(shop) && (
        <Banner
          isInset
          tone="info"
          message={t('prompts.sellerDetails')}
          action={{
            label: t('prompts.addSellerDetails'),
            onPress: () => openSection('Settings', { selectedId: 'seller' }),
          }}
        />
      )}
    </>
  );
}
