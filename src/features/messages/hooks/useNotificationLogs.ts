import {
  api,
  type ListNotificationLogsApiArg,
  type NotificationLogPage,
} from '../../../api/generated';
import { useAppDispatch, useRealtimeEvent } from '../../../store';

export type LogFilter = Omit<ListNotificationLogsApiArg, 'cursor'>;

const { useListNotificationLogPagesInfiniteQuery } = api.injectEndpoints({
  endpoints: build => ({
    listNotificationLogPages: build.infiniteQuery<NotificationLogPage, LogFilter, string | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: lastPage => lastPage.nextCursor,
      },
      query: ({ queryArg, pageParam }) => ({
        url: '/notification-logs',
        params: { ...queryArg, cursor: pageParam ?? undefined },
      }),
      providesTags: ['notification_logs'],
    }),
  }),
});

/** The log entries that match `filter`, kept current by the server's events. */
export function useNotificationLogs(filter: LogFilter) {
  const dispatch = useAppDispatch();
  const query = useListNotificationLogPagesInfiniteQuery(filter);

  // Unlike refetch(), an invalidation during a fetch is repeated after it, so no change is missed.
  useRealtimeEvent<{ orderId: string }>('notification:changed', ({ orderId }) => {
    if (!filter.orderId || filter.orderId === orderId) {
      dispatch(api.util.invalidateTags(['notification_logs']));
    }
  });

  return { ...query, logs: query.currentData?.pages.flatMap(page => page.items) };
}
