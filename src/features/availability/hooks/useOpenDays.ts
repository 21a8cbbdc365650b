import { useListPickupDaysQuery, type PickupDay } from '../../../api/generated';
import { addDays } from '../../../domain/seoulTime';
import { useRefetchWhileFocused } from '../../../hooks/useRefetchWhileFocused';
import { useToday } from '../../../store';

export const BOOKING_WINDOW_DAYS = 60;

/** Returns the days that customers can book, with only their free slots; undefined until loaded. */
export function useOpenDays(): PickupDay[] | undefined {
  const today = useToday();
  const query = useListPickupDaysQuery({ from: today, to: addDays(today, BOOKING_WINDOW_DAYS) });
  useRefetchWhileFocused(query);

  return query.data?.items
    .map(day => ({ ...day, slots: day.slots.filter(slot => slot.isAvailable) }))
    .filter(day => day.slots.length > 0);
}
