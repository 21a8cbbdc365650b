import { selectRequestedCount, selectUnreadMessageCount, useAppSelector } from '../store';
import type { SectionName } from './routes';

/** The count shown on each section's sidebar row or tab. */
export function useSectionBadges(): Partial<Record<SectionName, number>> {
  return {
    Inbox: useAppSelector(selectUnreadMessageCount),
    Orders: useAppSelector(selectRequestedCount),
  };
}
