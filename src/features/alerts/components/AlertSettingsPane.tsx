import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import {
  api,
  useGetAlertSettingsQuery,
  useUpdateAlertSettingsMutation,
} from '../../../api/generated';
import { Banner } from '../../../components/Banner';
import { ErrorState } from '../../../components/ErrorState';
import { PaneHeader } from '../../../components/PaneHeader';
import { ScrollPane } from '../../../components/ScrollPane';
import { SettingsRow } from '../../../components/SettingsRow';
import { Skeleton } from '../../../components/Skeleton';
import { Switch } from '../../../components/Switch';
import { showErrorToast } from '../../../components/Toast';
import { useServices } from '../../../services';
import { useAppDispatch } from '../../../store';
import { usePushPermission } from '../hooks/usePushPermission';
import { ALERT_ICONS, type AlertKind } from '../ownerAlerts';

const ALERT_KINDS = Object.keys(ALERT_ICONS) as AlertKind[];

export function AlertSettingsPane() {
  const { t } = useTranslation('alerts');
  const { push } = useServices();
  const dispatch = useAppDispatch();
  const isPermitted = usePushPermission();
  const { data: settings, error, refetch } = useGetAlertSettingsQuery();
  const [updateAlertSettings] = useUpdateAlertSettingsMutation();
  const stepsKey = Platform.OS === 'ios' ? 'permission.iosSteps' : 'permission.androidSteps';

  const handleToggle = async (kind: AlertKind, isEnabled: boolean) => {
    const patch = dispatch(
      api.util.updateQueryData('getAlertSettings', undefined, draft => {
        draft[kind] = isEnabled;
      }),
    );
    const result = await updateAlertSettings({ alertSettingsChanges: { [kind]: isEnabled } });
    if (result.error) {
      patch.undo();
      showErrorToast(result.error);
    }
  };

  return (
    <>
      <PaneHeader title={t('title')} />
      <ScrollPane>
        {isPermitted === false && (
          <Banner
            isInset
            tone="warning"
            icon="notifications-off"
            title={t('permission.title')}
            message={`${t('permission.effect')} ${t(stepsKey)}`}
            action={{ label: t('permission.openSettings'), onPress: () => push.openSettings() }}
          />
        )}
        {settings &&
          ALERT_KINDS.map(kind => (
            <SettingsRow
              key={kind}
              icon={ALERT_ICONS[kind]}
              title={t(`${kind}.label`)}
              subtitle={t(`${kind}.description`)}
              control={
                <Switch
                  label={t(`${kind}.label`)}
                  value={settings[kind]}
                  onChange={isEnabled => handleToggle(kind, isEnabled)}
                />
              }
            />
          ))}
        {settings && <Banner isInset icon="mail-outline" message={t('emailNote')} />}
        {!settings &&
          (error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton isInset />)}
      </ScrollPane>
    </>
  );
}
