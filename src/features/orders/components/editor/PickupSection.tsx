import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useGetShopCalendarQuery,
  useListPickupDaysQuery,
  type PickupDay,
} from '../../../../api/generated';
import { Calendar } from '../../../../components/Calendar';
import type { CalendarDayState } from '../../../../components/CalendarDay';
import { Card } from '../../../../components/Card';
import { FieldMessage } from '../../../../components/form/FieldFrame';
import { useFormField } from '../../../../components/form/useFormField';
import { Column, Row } from '../../../../components/Stack';
import { Text } from '../../../../components/Text';
import { getMonth, type SeoulDate, type SeoulMonth } from '../../../../domain/seoulTime';
import { useToday } from '../../../../store';
import { getMonthRange } from '../../dateRanges';
import { editorStyles } from './editorStyles';
import { PickupTimeField } from './PickupTimeField';

function usePickupDays(month: SeoulMonth | null): PickupDay[] {
  return useListPickupDaysQuery(month ? getMonthRange(month) : skipToken).currentData?.items ?? [];
}

/** Every date can be picked, because the owner may override any limit after a warning. */
export function PickupSection() {
  const { t } = useTranslation('orders');
  const today = useToday();
  const dateField = useFormField<SeoulDate | null>('pickupDate');
  const selectedDate = dateField.value;
  const [month, setMonth] = useState(getMonth(selectedDate ?? today));
  const days = usePickupDays(month);
  const selectedMonthDays = usePickupDays(selectedDate && getMonth(selectedDate));
  const holidays = useGetShopCalendarQuery(getMonthRange(month)).currentData?.holidays ?? [];

  const getDayState = (date: SeoulDate): CalendarDayState => {
    const day = days.find(candidate => candidate.date === date);
    const isHoliday = holidays.some(holiday => holiday.date === date);
    if (!day || date < today) {
      return { isHoliday, isMuted: date < today };
    }
    const { status, orderCount, dailyCap } = day;
    const load = dailyCap ? `${orderCount}/${dailyCap}` : t('pickup.load', { count: orderCount });
    const label = (status === 'closed' || status === 'full') && t(`pickup.${status}`);
    return {
      isHoliday,
      isMuted: status !== 'open',
      caption: label || (orderCount > 0 ? load : undefined),
      captionColor: status === 'full' ? 'danger' : 'secondaryText',
      description: [label, t('customer.orderCount', { count: orderCount })]
        .filter(Boolean)
        .join(', '),
    };
  };

  return (
    <Card title={t('editor.pickup')}>
      <Row wrap gap="xl" align="flex-start">
        <Column gap="xs" style={editorStyles.half}>
          <Calendar
            month={month}
            onMonthChange={setMonth}
            today={today}
            selectedDate={selectedDate}
            onSelectDate={dateField.onChange}
            getDayState={getDayState}
          />
          <FieldMessage error={dateField.error} />
        </Column>
        <Column style={editorStyles.half}>
          {selectedDate ? (
            <PickupTimeField
              date={selectedDate}
              day={selectedMonthDays.find(day => day.date === selectedDate)}
            />
          ) : (
            <Text variant="small" color="secondaryText">
              {t('pickup.chooseDate')}
            </Text>
          )}
        </Column>
      </Row>
    </Card>
  );
}
