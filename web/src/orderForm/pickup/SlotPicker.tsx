import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldError } from '../../components/FieldError';
import { useFormat } from '../../hooks/useFormat';
import type { PickupDay } from '../../types';
import styles from './Pickup.module.css';

interface SlotPickerProps {
  day: PickupDay;
  selectedPickupAt: string | null;
  onSelect: (pickupAt: string) => void;
  error: string | undefined;
}

export function SlotPicker({ day, selectedPickupAt, onSelect, error }: SlotPickerProps) {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormat();
  const titleRef = useRef<HTMLHeadingElement>(null);

  // On a small phone the times start below the docked button.
  useEffect(() => {
    titleRef.current?.scrollIntoView({ block: 'nearest' });
  }, [day.date]);

  return (
    <section data-invalid={Boolean(error)} className="card stack">
      <h3 ref={titleRef} className={styles.slotTitle}>
        {formatCalendarDate(day.date, 'long')}
      </h3>
      <FieldError id="pickup-time-error" message={error} />
      <div
        role="radiogroup"
        aria-label={t('pickup.time')}
        aria-describedby="pickup-time-error"
        className={styles.slots}
      >
        {day.slots.map(({ time, pickupAt, isAvailable }) => (
          <label key={time} className={styles.slot}>
            <input
              type="radio"
              name="pickupTime"
              checked={isAvailable && pickupAt === selectedPickupAt}
              disabled={!isAvailable}
              onChange={() => onSelect(pickupAt)}
            />
            <span>{time}</span>
          </label>
        ))}
      </div>
    </section>
  );
}
