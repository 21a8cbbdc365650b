import { api, type Changes } from '../api/generated';
import { createStore } from '../store';
import { startOutboxSender } from '../store/outbox/outboxSender';
import { sessionEnded, sessionStarted } from '../store/session/sessionSlice';
import { changesReceived, onlineChanged, realtimeEventReceived } from '../store/sync/syncSlice';
import { buildChanges, buildToken } from './builders';
import { createTestServices } from './createTestServices';
import { createFakeServer } from './fakeServer';
import { createFakeSocket } from './fakeSocket';

/** The cached records (`shop`, `orders`, `menuItems`, …) and the scripted server. */
export interface TestStoreOptions extends Partial<Changes> {
  services?: ReturnType<typeof createTestServices>;
  /** Responses by route, such as `{ 'POST /orders': buildOrder() }`. See `createFakeServer`. */
  responses?: Record<string, unknown>;
  isSignedIn?: boolean;
  isOnline?: boolean;
  /** The server's time at the start of the test. */
  now?: string;
}

/** A Monday, 10:00 in Seoul. */
export const TEST_NOW = '2027-01-11T10:00:00+09:00';

const cleanupFunctions: (() => unknown)[] = [];

afterEach(() => Promise.all(cleanupFunctions.splice(0).map(cleanUp => cleanUp())));

/** Creates a store whose cache is already filled and whose outbox sends to a fake server. */
export function createTestStore({
  services = createTestServices(),
  responses = {},
  isSignedIn = true,
  isOnline = true,
  now = TEST_NOW,
  ...records
}: TestStoreOptions = {}) {
  const server = createFakeServer();
  const socket = createFakeSocket();
  const store = createStore(services, {
    httpAdapter: server.httpAdapter,
    createSocket: () => socket,
  });
  Object.entries(responses).forEach(([route, response]) => server.respond(route, response));
  cleanupFunctions.push(() =>
    store.dispatch((_dispatch, _getState, { workers }) => workers?.stop()),
  );
  // RTK Query's eviction timers would keep Jest alive for another minute.
  cleanupFunctions.push(() => store.dispatch(api.util.resetApiState()));

  const clockOffsetMs = Date.parse(now) - Date.now();
  const receiveChanges = (changes: Partial<Changes>) =>
    store.dispatch(changesReceived({ changes: buildChanges(changes), clockOffsetMs }));

  if (isSignedIn) {
    store.dispatch(
      sessionStarted({ token: buildToken(), deviceId: 'device', cache: null, outbox: [] }),
    );
    receiveChanges(records);
    store.dispatch(onlineChanged(isOnline));
    cleanupFunctions.push(store.dispatch(startOutboxSender()));
  } else {
    store.dispatch(sessionEnded('signedOut'));
  }

  return {
    store,
    services,
    server,
    /** Applies a page of `GET /changes`. */
    receiveChanges,
    /** Delivers a Socket.IO event. */
    receiveEvent: (name: string, data: unknown) =>
      store.dispatch(realtimeEventReceived({ name, data })),
    setOnline: (value: boolean) => store.dispatch(onlineChanged(value)),
  };
}
