import { api, useListNotificationTemplatesQuery } from '../../../api/generated';
import { useAppDispatch, useRealtimeEvent } from '../../../store';

/** The shop's templates, refetched when a review ends or another device edits one. */
export function useTemplates() {
  const dispatch = useAppDispatch();
  useRealtimeEvent('template:changed', () =>
    dispatch(api.util.invalidateTags(['notification_templates'])),
  );
  return useListNotificationTemplatesQuery();
}
