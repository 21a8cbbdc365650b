import { getSeoulDate, getSeoulTime, type Instant } from '../domain/seoulTime';
import { useToday } from '../store';
import { useFormatDay } from './useFormatDay';

/** Returns a function that formats an instant as "Today 09:41" or "Jan 15 14:00". */
export function useFormatEventTime() {
  const formatDay = useFormatDay(useToday());
  return (instant: Instant) =>
    `${formatDay(getSeoulDate(instant), 'monthDay')} ${getSeoulTime(instant)}`;
}
