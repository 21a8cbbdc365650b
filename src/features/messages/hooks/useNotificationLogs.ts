import {
  api,
  type ListNotificationLogsApiArg,
  type NotificationLogPage,
} from '../../../api/generated';
import {
  orderMessagesReceived,
  selectOrderMessages,
  useAppDispatch,
  useAppSelector,
  useRealtimeEvent,
} from '../../../store';

export type LogFilter = Omit<ListNotificationLogsApiArg, 'cursor'>;

const listLogs = (pages: NotificationLogPage[]) => pages.flatMap(page => page.items);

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
      async onQueryStarted({ orderId }, { dispatch, queryFulfilled }) {
        const result = await queryFulfilled.catch(() => undefined);
        if (orderId && result) {
          dispatch(
            orderMessagesReceived({
              orderId,
              fetchedAt: Date.now(),
              logs: listLogs(result.data.pages),
            }),
          );
        }
      },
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

  return { ...query, logs: query.currentData && listLogs(query.currentData.pages) };
}

/** The log entries of one order. `logs` is the device's stored copy until the server responds. */
export function useOrderMessages(orderId: string) {
  const { error } = useNotificationLogs({ orderId });
  return { logs: useAppSelector(state => selectOrderMessages(state, orderId)), error };
}
