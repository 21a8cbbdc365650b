import type { Changes } from '../../api/generated';
import { shopFoundMissing } from '../cache/shopSlice';
import type { AppThunk } from '../types';
import { changesReceived, onlineChanged } from './syncSlice';

/** Applies every page of changes after the stored cursor. Resolves to false after a failure. */
export const fetchChanges =
  (signal: AbortSignal): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { apiClient }) => {
    while (true) {
      const params = { cursor: getState().sync.checkpoint?.cursor };
      const sentAt = Date.now();
      const { data: changes, error } = await apiClient.sendRequest<Changes>(
        { url: '/changes', params },
        signal,
      );
      if (signal.aborted) {
        return true;
      }
      if (error) {
        const isShopMissing = error.code === 'shop_required';
        dispatch(onlineChanged(isShopMissing));
        if (isShopMissing) {
          dispatch(shopFoundMissing());
        }
        return isShopMissing;
      }

      // Assumes that the server read its clock halfway through the round trip.
      const clockOffsetMs = Math.round(Date.parse(changes.serverTime) - (sentAt + Date.now()) / 2);
      dispatch(changesReceived({ changes, clockOffsetMs }));
      if (!changes.hasMore) {
        return true;
      }
    }
  };

/** Fetches changes now, for pull to refresh, a retry button or a return to the foreground. */
export const syncNow = (): AppThunk<Promise<void>> => async (_dispatch, _getState, extra) =>
  extra.workers?.syncNow();
