import { selectPendingCount } from '../outbox/outboxSelectors';
import type { RootState } from '../rootReducer';

export type SyncStatus = 'upToDate' | 'syncing' | 'offline';

export const selectIsOnline = (state: RootState) => state.sync.isOnline;

export const selectIsStorageFailing = (state: RootState) => state.sync.isStorageFailing;

/** False while the collections are incomplete: show a skeleton, not an empty state. */
export const selectHasFirstSync = (state: RootState) =>
  state.sync.checkpoint?.hasFirstSync ?? false;

/** The shop revision that the cache has reached. It changes after every write in the shop. */
export const selectSyncRevision = (state: RootState) => state.sync.checkpoint?.revision ?? 0;

export function selectSyncStatus(state: RootState): SyncStatus {
  if (!state.sync.isOnline) {
    return 'offline';
  }
  return state.sync.isCaughtUp && selectPendingCount(state) === 0 ? 'upToDate' : 'syncing';
}

/** Returns epoch milliseconds: the device clock corrected by its offset at the last sync. */
export function getServerNow(state: RootState): number {
  return Date.now() + (state.sync.checkpoint?.clockOffsetMs ?? 0);
}
