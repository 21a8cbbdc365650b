import type { ApiError } from '../../api/errors';
import { api } from '../../api/generated';
import { evictOldRecords } from '../cache/eviction';
import { startOutboxSender } from '../outbox/outboxSender';
import {
  eraseAccount,
  eraseOtherCaches,
  loadAccount,
  loadDeviceId,
} from '../persistence/accountStorage';
import { startPersister } from '../persistence/persister';
import { restoreReplyDrafts } from '../replyDrafts';
import { startConnection } from '../sync/connection';
import type { AppThunk } from '../types';
import { getAccountId } from './accountId';
import { sessionEnded, sessionStarted, tokenReplaced, type SessionEndReason } from './sessionSlice';

const startSession =
  (token: string, accountId: string): AppThunk<Promise<void>> =>
  async (dispatch, _getState, extra) => {
    const { storage } = extra.services;
    const [deviceId, account] = await Promise.all([
      loadDeviceId(storage),
      loadAccount(storage, accountId),
    ]);
    await extra.workers?.stop();
    dispatch(sessionStarted({ token, deviceId, ...account }));

    const stopPersister = dispatch(startPersister(accountId));
    const connection = dispatch(startConnection());
    const stopOutboxSender = dispatch(startOutboxSender());
    extra.workers = {
      syncNow: connection.syncNow,
      stop() {
        stopOutboxSender();
        connection.stop();
        return stopPersister();
      },
    };
    dispatch(evictOldRecords());
    await dispatch(restoreReplyDrafts());
  };

/** Aborts open requests, whose results would otherwise reach the next account's cache. */
const discardRequests = (): AppThunk => dispatch => {
  dispatch(api.util.getRunningQueriesThunk()).forEach(query => query.abort());
  dispatch(api.util.getRunningMutationsThunk()).forEach(mutation => mutation.abort());
  dispatch(api.util.resetApiState());
};

const endSession =
  (reason: SessionEndReason): AppThunk<Promise<void>> =>
  async (dispatch, getState, extra) => {
    const { storage, tokenStore } = extra.services;
    const accountId = getAccountId(getState().session.token);
    const stopped = extra.workers?.stop();
    extra.workers = null;
    dispatch(sessionEnded(reason));
    dispatch(discardRequests());

    // The session is over even when the keychain or the storage is unavailable.
    await Promise.allSettled([tokenStore.clearToken(), stopped]);
    if (accountId && reason !== 'expired') {
      await Promise.allSettled([eraseAccount(storage, accountId)]);
    }
  };

/** Opens the session in the keychain from the cache, without waiting for the network. */
export const restoreSession =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { services, tokenRevoker }) => {
    if (!getState().session.isRestoring) {
      return;
    }
    const [token] = await Promise.all([
      services.tokenStore.getToken().catch(() => null),
      tokenRevoker.resume(),
    ]);
    const accountId = getAccountId(token);
    if (token && accountId) {
      await dispatch(startSession(token, accountId));
    } else {
      dispatch(sessionEnded('signedOut'));
    }
  };

/** Starts the session of `token`, or replaces the token if its account is already signed in. */
export const signIn =
  (token: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, { services }) => {
    const accountId = getAccountId(token);
    if (!accountId) {
      throw new Error('token is not a JWT with a subject');
    }
    await services.tokenStore.setToken(token);
    if (accountId === getAccountId(getState().session.token)) {
      dispatch(tokenReplaced(token));
      return;
    }
    await dispatch(startSession(token, accountId));
    await Promise.allSettled([eraseOtherCaches(services.storage, accountId)]);
  };

/** Erases the cache and the outbox. Ask first when `selectPendingCount` is not zero. */
export const signOut =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { tokenRevoker }) => {
    const { token } = getState().session;
    await Promise.all([
      token && tokenRevoker.revokeToken(token),
      dispatch(endSession('signedOut')),
    ]);
  };

export const handleUnauthorized =
  (rejectedToken: string, error: ApiError): AppThunk =>
  (dispatch, getState) => {
    if (rejectedToken === getState().session.token) {
      dispatch(endSession(error.code === 'account_deleted' ? 'accountDeleted' : 'expired'));
    }
  };
