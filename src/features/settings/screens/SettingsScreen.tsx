import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import { GradientHeader } from '../../../components/GradientHeader';
import { ScrollPane } from '../../../components/ScrollPane';
import { SplitView } from '../../../navigation/SplitView';
import { AlertSettingsLink } from '../../alerts/components/AlertSettingsLink';
import { AlertSettingsPane } from '../../alerts/components/AlertSettingsPane';
import { ChannelLinks } from '../../channels/components/ChannelLinks';
import { ChannelPane } from '../../channels/components/ChannelPane';
import { AvailabilityLinks } from '../../availability/components/AvailabilityLinks';
import { PickupRulesPane } from '../../availability/components/PickupRulesPane';
import { ShopCalendarPane } from '../../availability/components/ShopCalendarPane';
import { AccountLinks, ShopLinks } from '../components/links';
import { BankDetailsPane } from '../components/BankDetailsPane';
import { ChangePasswordPane } from '../components/ChangePasswordPane';
import { DeleteAccountPane } from '../components/DeleteAccountPane';
import { LanguagePane } from '../components/LanguagePane';
import { SellerDetailsPane } from '../components/SellerDetailsPane';
import { DEFAULT_PANE_ID, SettingsGroup } from '../components/SettingsLink';
import { ShopProfilePane } from '../components/ShopProfilePane';

/** Keyed by the `id` of the pane's `SettingsLink`. */
const PANES: Record<string, ComponentType> = {
  profile: ShopProfilePane,
  bank: BankDetailsPane,
  seller: SellerDetailsPane,
  pickupRules: PickupRulesPane,
  calendar: ShopCalendarPane,
  kakao: () => <ChannelPane channel="kakao" />,
  instagram: () => <ChannelPane channel="instagram" />,
  naver: () => <ChannelPane channel="naver" />,
  alerts: AlertSettingsPane,
  language: LanguagePane,
  password: ChangePasswordPane,
  deleteAccount: DeleteAccountPane,
};

function renderPane(id: string) {
  const Pane = PANES[id];
  return <Pane />;
}

export function SettingsScreen() {
  const { t } = useTranslation(['settings', 'common']);

  const list = (
    <>
      <GradientHeader title={t('common:sections.Settings')} />
      <ScrollPane>
        <SettingsGroup title={t('groups.shop')}>
          <ShopLinks />
          <AvailabilityLinks />
        </SettingsGroup>
        <SettingsGroup title={t('groups.connections')}>
          <ChannelLinks />
          <AlertSettingsLink />
        </SettingsGroup>
        <SettingsGroup title={t('groups.account')}>
          <AccountLinks />
        </SettingsGroup>
      </ScrollPane>
    </>
  );

  return (
    <SplitView list={list} renderDetail={renderPane} placeholder={renderPane(DEFAULT_PANE_ID)} />
  );
}
