import { useTranslation } from 'react-i18next';

import { useGetAccountQuery } from '../../../api/generated';
import { Chip } from '../../../components/Chip';
import { SettingsRow } from '../../../components/SettingsRow';
import { useContactSupport } from '../../../hooks/useContactSupport';
import { useLanguage } from '../../../i18n';
import { useShop } from '../../../store';
import { useSignOut } from '../../auth/hooks/useSignOut';
import { hasSellerDetails } from '../sellerDetails';
import { SettingsLink } from './SettingsLink';

export function ShopLinks() {
  const { t } = useTranslation('settings');
  const shop = useShop();
  const missingChip = <Chip tone="warning" label={t('missing')} />;

  return (
    <>
      <SettingsLink
        id="profile"
        icon="storefront-outline"
        title={t('profile.title')}
        subtitle={shop.name}
      />
      <SettingsLink
        id="bank"
        icon="card-outline"
        title={t('bank.title')}
        subtitle={shop.bankInfo.split('\n')[0] || t('bank.summary')}
        badge={!shop.bankInfo && missingChip}
      />
      <SettingsLink
        id="seller"
        icon="shield-checkmark-outline"
        title={t('seller.title')}
        subtitle={t('seller.summary')}
        badge={!hasSellerDetails(shop) && missingChip}
      />
    </>
  );
}

export function AccountLinks() {
  const { t } = useTranslation(['settings', 'auth']);
  const language = useLanguage();
  const { data: account } = useGetAccountQuery();
  const requestSignOut = useSignOut();
  const contactSupport = useContactSupport();

  return (
    <>
      <SettingsLink
        id="language"
        icon="globe-outline"
        title={t('language.title')}
        subtitle={t(`language.${language}`)}
      />
      <SettingsLink id="password" icon="lock-closed-outline" title={t('password.title')} />
      {contactSupport && (
        <SettingsRow
          icon="mail-outline"
          title={contactSupport.label}
          onPress={contactSupport.onPress}
        />
      )}
      <SettingsRow
        icon="log-out-outline"
        title={t('auth:signOut.action')}
        subtitle={account?.email}
        onPress={requestSignOut}
      />
      <SettingsLink
        id="deleteAccount"
        icon="trash-outline"
        tone="danger"
        title={t('deleteAccount.title')}
      />
    </>
  );
}
