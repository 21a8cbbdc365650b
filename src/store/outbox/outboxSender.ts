import { isRetryableError } from '../../api/errors';
import { createRetryingTask } from '../retryingTask';
import { syncNow } from '../sync/fetchChanges';
import { selectIsOnline } from '../sync/syncSelectors';
import type { AppThunk } from '../types';
import { watchState } from '../watchState';
import { toRequest } from './commands';
import { selectPendingEntries } from './outboxSelectors';
import { commandAcknowledged, commandRefused } from './outboxSlice';

/** Sends the oldest pending entry. Resolves to false when it must be sent again. */
const sendNextEntry =
  (signal: AbortSignal): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { apiClient }) => {
    const [entry] = selectPendingEntries(getState());
    if (!entry || !selectIsOnline(getState())) {
      return true;
    }
    const request = { ...toRequest(entry), idempotencyKey: entry.id };
    const { data, error } = await apiClient.sendRequest(request, signal);
    if (signal.aborted) {
      return true;
    }
    if (!error) {
      dispatch(commandAcknowledged({ entry, data }));
      return true;
    }

    // The fetch detects an unreachable server, or brings the change that caused a refusal.
    dispatch(syncNow());
    if (isRetryableError(error) || error.status === 401) {
      return false;
    }
    dispatch(commandRefused({ entry, errorCode: error.code }));
    return true;
  };

/** Sends pending entries one at a time, in order. Returns the function that stops it. */
export const startOutboxSender = (): AppThunk<() => void> => dispatch => {
  const task = createRetryingTask(signal => dispatch(sendNextEntry(signal)));
  const unsubscribeFunctions = [
    dispatch(watchState(selectPendingEntries, task.run)),
    dispatch(watchState(selectIsOnline, task.run)),
  ];
  task.run();

  return () => {
    unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    task.stop();
  };
};
