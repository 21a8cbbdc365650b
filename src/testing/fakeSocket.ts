import type { RealtimeSocket } from '../api/socket';

/** socket.io-client does not pass these to `onAny`. */
const RESERVED_EVENTS = ['connect', 'connect_error', 'disconnect'];

type Listener = (...args: any[]) => void;

/** A socket that connects immediately. `receive` delivers an event as the server would. */
export function createFakeSocket() {
  const listeners: [string, Listener][] = [];
  const anyListeners: Listener[] = [];
  const emitEvent = (name: string, data?: unknown) =>
    listeners.filter(([event]) => event === name).forEach(([, listener]) => listener(data));

  const socket = {
    connected: false,
    on: (name: string, listener: Listener) => listeners.push([name, listener]),
    onAny: (listener: Listener) => anyListeners.push(listener),
    connect() {
      if (!socket.connected) {
        socket.connected = true;
        emitEvent('connect');
      }
    },
    disconnect() {
      if (socket.connected) {
        socket.connected = false;
        emitEvent('disconnect');
      }
    },
    receive(name: string, data: unknown) {
      if (!RESERVED_EVENTS.includes(name)) {
        anyListeners.forEach(listener => listener(name, data));
      }
      emitEvent(name, data);
    },
  };
  return socket as typeof socket & RealtimeSocket;
}
