import { act, renderHook, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { buildOrder } from '../../../testing/builders';
import { createTestStore } from '../../../testing/createTestStore';
import { NO_RESPONSE } from '../../../testing/fakeServer';
import { useOrderSearch } from './useOrderSearch';

const NO_FILTERS = {};
const recentOrder = buildOrder();
const novemberOrder = buildOrder({ pickupAt: '2026-11-20T14:00:00+09:00' });
const octoberOrder = buildOrder({ pickupAt: '2026-10-20T14:00:00+09:00' });

const respondWithPage = ({ params }) =>
  params.cursor
    ? { items: [octoberOrder], nextCursor: null }
    : { items: [novemberOrder], nextCursor: 'october' };

function renderSearch(options = {}, filters = NO_FILTERS) {
  const testStore = createTestStore({
    orders: [recentOrder],
    responses: { 'GET /orders': respondWithPage },
    ...options,
  });
  const wrapper = ({ children }) => <Provider store={testStore.store}>{children}</Provider>;
  const hook = renderHook(useOrderSearch, { wrapper, initialProps: filters });
  const waitForState = state =>
    waitFor(() => expect(hook.result.current.olderOrders.state).toBe(state));
  return { ...testStore, ...hook, waitForState };
}

test('lists cached orders before the server responds', async () => {
  const { result, waitForState } = renderSearch({ responses: {} });

  await waitForState('loading');

  expect(result.current.orders).toEqual([recentOrder]);
});

test('asks the server only for the dates before the cached range', async () => {
  const { server, waitForState } = renderSearch({}, { status: 'requested' });

  await waitForState('idle');

  expect(server.listRequests('GET /orders')).toMatchObject([
    { params: { status: 'requested', to: '2026-12-11' } },
  ]);
});

test('appends one server page at a time, even when a later one is already cached', async () => {
  const { result, waitForState } = renderSearch({ orders: [recentOrder, octoberOrder] });
  await waitForState('idle');
  expect(result.current.orders).toEqual([recentOrder, novemberOrder]);

  act(() => result.current.olderOrders.loadMore());

  await waitForState('complete');
  expect(result.current.orders).toEqual([recentOrder, novemberOrder, octoberOrder]);
});

test('new filters start again from the first page', async () => {
  const { result, rerender, server, waitForState } = renderSearch();
  await waitForState('idle');
  act(() => result.current.olderOrders.loadMore());
  await waitForState('complete');

  rerender({ q: 'Kim' });

  await waitForState('idle');
  expect(server.listRequests('GET /orders').at(-1).params).toEqual({ q: 'Kim', to: '2026-12-11' });
});

test('a date range inside the cache needs no request', () => {
  const { result, server } = renderSearch({}, { from: '2026-12-12', to: '2027-01-31' });

  expect(result.current.olderOrders.state).toBe('complete');
  expect(server.listRequests('GET /orders')).toEqual([]);
});

test('offline, it searches everything that is cached', () => {
  const { result } = renderSearch(
    { orders: [recentOrder, octoberOrder], isOnline: false },
    { q: '0142' },
  );

  expect(result.current.orders).toEqual([recentOrder, octoberOrder]);
  expect(result.current.olderOrders.state).toBe('offline');
});

test('a failed page can be retried', async () => {
  const { result, server, waitForState } = renderSearch({
    responses: { 'GET /orders': NO_RESPONSE },
  });
  await waitForState('failed');
  server.respond('GET /orders', respondWithPage);

  await act(() => result.current.olderOrders.retry());

  await waitForState('idle');
});
