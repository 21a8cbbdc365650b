import { useTranslation } from 'react-i18next';

import { SettingsRow } from '../../../components/SettingsRow';
import { openSection } from '../../../navigation/openSection';
import { selectHasFirstSync, selectMenuItems, useAppSelector, useShop } from '../../../store';
import { hasSellerDetails } from '../../settings/sellerDetails';

/** Names what the order page still lacks. None of it blocks publishing. */
export function SetupPrompts() {
  const { t } = useTranslation('orderForm');
  const shop = useShop();
  const hasFirstSync = useAppSelector(selectHasFirstSync);
  const hasActiveItem = useAppSelector(selectMenuItems).some(item => item.active);

  return (
    <>
      {hasFirstSync && !hasActiveItem && (
        <SettingsRow
          icon="ice-cream-outline"
          tone="warning"
          title={t('prompts.openMenu')}
          subtitle={t('prompts.emptyMenu')}
          onPress={() => openSection('Menu')}
        />
      )}
      {!hasSellerDetails(shop) && (
        <SettingsRow
          icon="shield-checkmark-outline"
          tone="warning"
          title={t('prompts.addSellerDetails')}
          subtitle={t('prompts.sellerDetails')}
          onPress={() => openSection('Settings', { selectedId: 'seller' })}
        />
      )}
    </>
  );
}
