import { useTranslation } from 'react-i18next';

import type { ShopCalendar } from '../../../api/generated';
import { Banner } from '../../../components/Banner';
import { Chip } from '../../../components/Chip';
import { SettingsRow } from '../../../components/SettingsRow';
import { formatSeoulDate } from '../../../domain/dateFormat';
import { getMonth, type SeoulDate, type SeoulMonth } from '../../../domain/seoulTime';
import { useLanguage } from '../../../i18n';
import { useShop } from '../../../store';
import { SettingsGroup } from '../../settings/components/SettingsLink';
import { getHolidayName, isClosedOn } from '../calendarDays';
import { useOpenOrders } from '../hooks/useOpenOrders';
import type { OverridePeriod } from '../periods';

interface PeriodListProps {
  periods: OverridePeriod[];
  onSelect(period: OverridePeriod): void;
}

export function PeriodList({ periods, onSelect }: PeriodListProps) {
  const { t } = useTranslation('availability');
  const language = useLanguage();
  const listOpenOrders = useOpenOrders();

  const renderPeriod = (period: OverridePeriod) => {
    const { from, to, isClosed, hours, dailyCap, note } = period;
    const dates = [...new Set([from, to])].map(date => formatSeoulDate(date, 'short', language));
    const details = [
      isClosed && t('calendar.closed'),
      hours && `${hours.open}–${hours.close}`,
      dailyCap && t('calendar.capSummary', { cap: dailyCap }),
      note,
    ];
    const orderCount = listOpenOrders(period).length;

    return (
      <SettingsRow
        key={from}
        icon={isClosed ? 'moon-outline' : 'time-outline'}
        title={dates.join(' – ')}
        subtitle={details.filter(Boolean).join(' · ')}
        status={
          orderCount > 0 && (
            <Chip
              tone={isClosed ? 'warning' : 'neutral'}
              label={t('calendar.orderCount', { count: orderCount })}
            />
          )
        }
        onPress={() => onSelect(period)}
      />
    );
  };

  return (
    <SettingsGroup title={t('calendar.overridesTitle')}>
      {periods.map(renderPeriod)}
      {periods.length === 0 && <Banner isInset message={t('calendar.noOverrides')} />}
    </SettingsGroup>
  );
}

interface HolidayListProps {
  calendar: ShopCalendar;
  month: SeoulMonth;
  onSelectDate(date: SeoulDate): void;
}

export function HolidayList({ calendar, month, onSelectDate }: HolidayListProps) {
  const { t } = useTranslation('availability');
  const language = useLanguage();
  const shop = useShop();
  const holidays = calendar.holidays.filter(({ date }) => getMonth(date) === month);
  if (holidays.length === 0) {
    return null;
  }

  return (
    <SettingsGroup
      title={t('calendar.holidaysTitle', { month: formatSeoulDate(month, 'month', language) })}
    >
      {holidays.map(holiday => (
        <SettingsRow
          key={holiday.date}
          icon="flag-outline"
          tone="neutral"
          title={formatSeoulDate(holiday.date, 'short', language)}
          subtitle={getHolidayName(holiday, language)}
          status={
            isClosedOn(shop, calendar, holiday.date) ? (
              <Chip label={t('calendar.closed')} />
            ) : (
              <Chip tone="success" label={t('calendar.open')} />
            )
          }
          onPress={() => onSelectDate(holiday.date)}
        />
      ))}
      <Banner isInset message={t('calendar.holidaysHint')} />
    </SettingsGroup>
  );
}
