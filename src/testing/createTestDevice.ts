import { createStore, signIn } from '../store';
import { restoreSession } from '../store/session/sessionThunks';
import { buildChanges, buildToken } from './builders';
import { createTestServices } from './createTestServices';
import { createFakeServer, NO_RESPONSE } from './fakeServer';
import { createFakeSocket } from './fakeSocket';

/**
 * A device that runs the whole session (storage, connection and outbox) against a fake server.
 * Requires `jest.useFakeTimers()`.
 */
export function createTestDevice() {
  const services = createTestServices();
  const server = createFakeServer();
  const unreachableServer = createFakeServer({ defaultResponse: NO_RESPONSE });
  let isReachable = true;

  function createProcess() {
    const socket = createFakeSocket();
    const store = createStore(services, {
      httpAdapter: config =>
        isReachable ? server.httpAdapter(config) : unreachableServer.httpAdapter(config),
      createSocket: () => socket,
    });
    return { socket, store };
  }

  const flushPendingWork = () => jest.advanceTimersByTimeAsync(0);

  const device = {
    ...createProcess(),
    services,
    server,
    select: selector => selector(device.store.getState()),

    async dispatch(action) {
      device.store.dispatch(action);
      await flushPendingWork();
    },

    /** Signs in to an account whose `GET /changes` returns `changes`. */
    async signIn(changes = {}, accountId = 'account') {
      server.respond('GET /changes', () => buildChanges(changes));
      await device.dispatch(signIn(buildToken(accountId)));
    },

    async setOnline(isOnline: boolean) {
      isReachable = isOnline;
      services.setOnline(isOnline);
      await flushPendingWork();
    },

    async restart() {
      await device.dispatch((_dispatch, _getState, { workers, tokenRevoker }) => {
        tokenRevoker.stop();
        return workers?.stop();
      });
      Object.assign(device, createProcess());
      await device.dispatch(restoreSession());
    },
  };
  return device;
}
