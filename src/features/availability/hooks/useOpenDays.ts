import { useListPickupDaysQuery, type PickupDay } from '../../../api/generated';
import { addDays } from '../../../domain/seoulTime';
import { useRefetchOnChange } from '../../../hooks/useRefetchOnChange';
import { useRealtimeEvent, useShop, useToday } from '../../../store';

export const BOOKING_WINDOW_DAYS = 60;

/** Returns the days that customers can book, with only their free slots; undefined until loaded. */
export function useOpenDays(): PickupDay[] | undefined {
  const today = useToday();
  const query = useListPickupDaysQuery({ from: today, to: addDays(today, BOOKING_WINDOW_DAYS) });
  useRefetchOnChange(query, useShop().revision);
  useRealtimeEvent('calendar:updated', query.refetch);

  return query.data?.items
    .map(day => ({ ...day, slots: day.slots.filter(slot => slot.isAvailable) }))
    .filter(day => day.slots.length > 0);
}
