import { io, type Socket } from 'socket.io-client';

export type RealtimeSocket = Pick<Socket, 'connected' | 'connect' | 'disconnect' | 'on' | 'onAny'>;
export type SocketFactory = (url: string, getToken: () => string | null) => RealtimeSocket;

/** Creates a disconnected socket. The caller decides when to connect and reconnect. */
export const createSocket: SocketFactory = (url, getToken) =>
  io(url, {
    transports: ['websocket'],
    auth: sendAuth => sendAuth({ token: getToken() }),
    autoConnect: false,
    reconnection: false,
    forceNew: true,
  });
