import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { listDateLimitedItemIds } from '../cart';
import { useOrderForm } from '../OrderFormContext';
import { Calendar } from './Calendar';
import { SlotPicker } from './SlotPicker';

export function PickupStep() {
  const { t } = useTranslation();
  const { page, draft, updateDraft, errors } = useOrderForm();
  const error = useErrorMessage()(errors.pickupAt);
  const openDays = page.availability.filter(day => day.status === 'open');
  const selectedDay = openDays.find(day => day.date === draft.pickupDate);
  const dateLimitedIds = listDateLimitedItemIds(page, draft.lines);
  const itemNames = page.menuItems
    .filter(item => dateLimitedIds.includes(item.id))
    .map(item => item.name)
    .join(', ');

  return (
    <>
      {error && !selectedDay && <Notice tone="error">{error}</Notice>}
      {itemNames && (
        <Notice tone="information">
          {t(openDays.length > 0 ? 'pickup.limitedDates' : 'pickup.noDatesForItems', { itemNames })}
        </Notice>
      )}
      <Calendar
        days={page.availability}
        selectedDate={selectedDay?.date}
        onSelect={pickupDate => updateDraft({ pickupDate, pickupAt: null })}
      />
      {selectedDay && (
        <SlotPicker
          day={selectedDay}
          selectedPickupAt={draft.pickupAt}
          onSelect={pickupAt => updateDraft({ pickupAt })}
          error={error}
        />
      )}
    </>
  );
}
