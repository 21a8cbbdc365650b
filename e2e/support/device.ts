import { setImmediate } from 'node:timers/promises';

import axios, { AxiosError, type AxiosAdapter } from 'axios';

import { createSocket } from '../../src/api/socket';
import type { TokenStore } from '../../src/services/types';
import { createStore, type AppStore } from '../../src/store/createStore';
import { restoreSession } from '../../src/store/session/sessionThunks';
import { createMemoryStorage } from '../../src/testing/createMemoryStorage';
import { createMemoryTokenStore } from '../../src/testing/createMemoryTokenStore';

const sendHttpRequest = axios.getAdapter('http');

/** The app's store without screens, connected to a real server through a faulty network. */
export class Device {
  store!: AppStore;
  /** The order revisions in the server's 2xx responses, by the idempotency key of the command. */
  readonly revisionsByKey = new Map<string, Set<number>>();
  /** The idempotency keys of the commands that the server has responded to, with any status. */
  readonly respondedKeys = new Set<string>();

  private readonly storage = createMemoryStorage();
  private readonly tokenStore: TokenStore;
  private isOnline = true;
  private losesNextResponse = false;
  private reportConnectivity = (_isOnline: boolean) => {};

  constructor(private readonly apiUrl: string, token: string | null) {
    this.tokenStore = createMemoryTokenStore(token);
  }

  private readonly httpAdapter: AxiosAdapter = async config => {
    const networkError = new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    if (!this.isOnline) {
      throw networkError;
    }
    const key = config.headers['Idempotency-Key'] as string | undefined;
    // Without the abort signal, a request that has left reaches the server even after a kill.
    const response = await sendHttpRequest({ ...config, signal: undefined }).catch(error => {
      if (key && error.response) {
        this.respondedKeys.add(key);
      }
      throw error;
    });
    if (key) {
      const revisions = this.revisionsByKey.get(key) ?? new Set();
      this.revisionsByKey.set(key, revisions.add(JSON.parse(response.data).revision));
      this.respondedKeys.add(key);
    }
    if (!this.isOnline || (key && this.losesNextResponse)) {
      this.losesNextResponse = false;
      throw networkError;
    }
    return response;
  };

  async start(): Promise<this> {
    const services: any = {
      config: { apiUrl: this.apiUrl },
      storage: this.storage,
      tokenStore: this.tokenStore,
      signedOutTokenStore: createMemoryTokenStore(),
      connectivity: {
        subscribe: (listener: (isOnline: boolean) => void) => {
          this.reportConnectivity = listener;
          listener(this.isOnline);
          return () => (this.reportConnectivity = () => {});
        },
      },
    };
    this.store = createStore(services, { httpAdapter: this.httpAdapter, createSocket });
    await this.store.dispatch(restoreSession());
    return this;
  }

  async stop(): Promise<void> {
    await this.store.dispatch((_dispatch, _getState, { workers }) => workers?.stop());
  }

  /** Kills the app, leaving its requests in flight, and starts it from its storage. */
  async restart(): Promise<void> {
    await setImmediate();
    await this.stop();
    await this.start();
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.reportConnectivity(isOnline);
  }

  /** The server commits the next command, but its response never arrives. */
  loseNextResponse(): void {
    this.losesNextResponse = true;
  }
}
