import { chevronBack, chevronForward } from 'ionicons/icons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  addMonths,
  getDayOfMonth,
  getMonth,
  listMonthWeeks,
} from '../../../../src/domain/seoulTime';
import { IconButton } from '../../components/Button';
import { useFormat } from '../../hooks/useFormat';
import type { PickupDay } from '../../types';
import styles from './Pickup.module.css';

interface CalendarProps {
  /** Consecutive days from today. */
  days: PickupDay[];
  selectedDate: string | undefined;
  onSelect: (date: string) => void;
}

/** The days are radio buttons, so arrow keys move between the open ones. */
export function Calendar({ days, selectedDate, onSelect }: CalendarProps) {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormat();
  const [pagedMonth, setPagedMonth] = useState<string>();
  const firstOpenDay = days.find(day => day.status === 'open') ?? days[0];
  const month = pagedMonth ?? getMonth(selectedDate ?? firstOpenDay.date);
  const weeks = listMonthWeeks(month);

  const renderMonthButton = (monthCount: number, icon: string, label: string) => {
    const targetMonth = addMonths(month, monthCount);
    const hasDays = days.some(day => getMonth(day.date) === targetMonth);
    return (
      <IconButton
        icon={icon}
        label={label}
        aria-disabled={!hasDays}
        onClick={() => setPagedMonth(hasDays ? targetMonth : month)}
      />
    );
  };

  const renderDay = (date: string) => {
    if (getMonth(date) !== month) {
      return <span key={date} />;
    }
    const status = days.find(day => day.date === date)?.status;
    const caption = status === 'full' || status === 'closed' ? t(`pickup.${status}`) : '';
    return (
      <label key={date} className={styles.day}>
        <input
          type="radio"
          name="pickupDate"
          value={date}
          aria-label={[formatCalendarDate(date, 'long'), caption].filter(Boolean).join(', ')}
          checked={date === selectedDate}
          disabled={status !== 'open'}
          onChange={() => onSelect(date)}
        />
        <span>
          {getDayOfMonth(date)}
          {caption && <small>{caption}</small>}
        </span>
      </label>
    );
  };

  return (
    <section className={`card ${styles.calendar}`}>
      <div className={styles.monthHeader}>
        <h3 aria-live="polite">{formatCalendarDate(month, 'yearMonth')}</h3>
        {renderMonthButton(-1, chevronBack, t('pickup.previousMonth'))}
        {renderMonthButton(1, chevronForward, t('pickup.nextMonth'))}
      </div>
      <div role="radiogroup" aria-label={t('pickup.date')} className={styles.days}>
        {weeks[0].map(date => (
          <span key={date} aria-hidden className={styles.weekday}>
            {formatCalendarDate(date, 'weekday')}
          </span>
        ))}
        {weeks.flat().map(renderDay)}
      </div>
    </section>
  );
}
