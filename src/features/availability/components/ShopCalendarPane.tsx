import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetShopCalendarQuery, type ShopCalendar } from '../../../api/generated';
import { ErrorState } from '../../../components/ErrorState';
import { PaneHeader } from '../../../components/PaneHeader';
import { ScrollPane } from '../../../components/ScrollPane';
import { Skeleton } from '../../../components/Skeleton';
import { addDays, getMonth, type DateRange, type SeoulDate } from '../../../domain/seoulTime';
import { useRefetchWhileFocused } from '../../../hooks/useRefetchWhileFocused';
import { useShop, useToday } from '../../../store';
import { createPeriod } from '../overrideForm';
import { groupOverrides, type OverridePeriod } from '../periods';
import { HolidayList, PeriodList } from './calendarLists';
import { OverrideCalendar } from './OverrideCalendar';
import { OverrideDialog } from './OverrideDialog';

const PLANNING_DAYS = 365;

export function ShopCalendarPane() {
  const { t } = useTranslation('availability');
  const today = useToday();
  const range = { from: today, to: addDays(today, PLANNING_DAYS) };
  const query = useGetShopCalendarQuery(range);
  useRefetchWhileFocused(query);
  const { data: calendar, error, refetch } = query;

  const placeholder = error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton isInset />;

  return (
    <>
      <PaneHeader title={t('calendar.title')} />
      <ScrollPane>
        {calendar ? <CalendarEditor calendar={calendar} range={range} /> : placeholder}
      </ScrollPane>
    </>
  );
}

function CalendarEditor({ calendar, range }: { calendar: ShopCalendar; range: DateRange }) {
  const shop = useShop();
  const [month, setMonth] = useState(getMonth(range.from));
  const [editor, setEditor] = useState<{ period: OverridePeriod; isSaved: boolean }>();
  const [isEditorVisible, setIsEditorVisible] = useState(false);

  const editPeriod = (period: OverridePeriod, isSaved = true) => {
    setEditor({ period, isSaved });
    setIsEditorVisible(true);
  };

  const editDate = (date: SeoulDate) => {
    const [period] = groupOverrides(calendar.overrides.filter(override => override.date === date));
    editPeriod(period ?? createPeriod(shop, date), period !== undefined);
  };

  return (
    <>
      <OverrideCalendar
        calendar={calendar}
        range={range}
        month={month}
        onMonthChange={setMonth}
        onSelectDate={editDate}
      />
      <PeriodList periods={groupOverrides(calendar.overrides)} onSelect={editPeriod} />
      <HolidayList calendar={calendar} month={month} onSelectDate={editDate} />
      {editor && (
        <OverrideDialog
          {...editor}
          isVisible={isEditorVisible}
          allowedRange={range}
          onClose={() => setIsEditorVisible(false)}
        />
      )}
    </>
  );
}
