import { useTranslation } from 'react-i18next';

import { useShop } from '../../../store';
import { SettingsLink } from '../../settings/components/SettingsLink';

export function AvailabilityLinks() {
  const { t } = useTranslation('availability');
  const { leadDays, dailyCap } = useShop();
  const summaries = [
    leadDays === 0 ? t('rules.sameDaySummary') : t('rules.summary', { count: leadDays }),
    dailyCap !== null && t('rules.capSummary', { cap: dailyCap }),
  ];

  return (
    <>
      <SettingsLink
        id="pickupRules"
        icon="time-outline"
        title={t('rules.title')}
        subtitle={summaries.filter(Boolean).join(' · ')}
      />
      <SettingsLink
        id="calendar"
        icon="calendar-outline"
        title={t('calendar.title')}
        subtitle={t('calendar.summary')}
      />
    </>
  );
}
