import { useTranslation } from 'react-i18next';

import { Chip } from '../../../components/Chip';
import { SettingsLink } from '../../settings/components/SettingsLink';
import { usePushPermission } from '../hooks/usePushPermission';

export function AlertSettingsLink() {
  const { t } = useTranslation('alerts');
  const isPermitted = usePushPermission();

  return (
    <SettingsLink
      id="alerts"
      icon="notifications-outline"
      title={t('title')}
      subtitle={t('description')}
      badge={isPermitted === false && <Chip tone="warning" label={t('permission.status')} />}
    />
  );
}
