import { createSelector } from '@reduxjs/toolkit';

import type { KeyValueStorage } from '../../services';
import { createRetryingTask } from '../retryingTask';
import type { RootState } from '../rootReducer';
import { storageWriteFinished } from '../sync/syncSlice';
import type { AppThunk } from '../types';
import { watchState } from '../watchState';
import {
  CACHE_VERSION,
  getCachePrefix,
  getOutboxPrefix,
  OUTBOX_VERSION,
  serializeValue,
} from './storedFormat';

/** Values by storage key. The store is immutable, so an identical `data` needs no write. */
type StoredValues = Map<string, { version: number; data: unknown }>;

function createStoredValuesSelector(accountId: string) {
  const cachePrefix = getCachePrefix(accountId);
  return createSelector(
    [
      (state: RootState) => state.outbox,
      (state: RootState) => state.sync.checkpoint,
      (state: RootState) => state.shop.record,
      (state: RootState) => state.orderForm,
      (state: RootState) => state.pickupDays,
      (state: RootState) => state.orderMessages,
      (state: RootState) => state.collections,
    ],
    (outbox, checkpoint, shop, orderForm, pickupDays, orderMessages, tables) => {
      const values: StoredValues = new Map();
      const setCacheValue = (key: string, data: unknown) =>
        values.set(cachePrefix + key, { version: CACHE_VERSION, data });

      for (const entry of outbox) {
        values.set(getOutboxPrefix(accountId) + entry.id, { version: OUTBOX_VERSION, data: entry });
      }
      if (checkpoint) {
        setCacheValue('checkpoint', checkpoint);
        setCacheValue('shop', shop);
        setCacheValue('orderForm', orderForm);
        setCacheValue('pickupDays', pickupDays);
        for (const messages of Object.values(orderMessages)) {
          setCacheValue(`orderMessages/${messages.orderId}`, messages);
        }
        for (const [name, { buckets }] of Object.entries(tables)) {
          Object.entries(buckets).forEach(([key, data]) => setCacheValue(`${name}/${key}`, data));
        }
      }
      return values;
    },
  );
}

async function writeDifference(storage: KeyValueStorage, saved: StoredValues, next: StoredValues) {
  const changedValues: Record<string, string> = {};
  next.forEach(({ version, data }, key) => {
    if (saved.get(key)?.data !== data) {
      changedValues[key] = serializeValue(version, data);
    }
  });
  const removedKeys = [...saved.keys()].filter(key => !next.has(key));

  // One batch keeps the cursor consistent with the records. An acknowledged entry is removed only
  // after its result is stored; if the app dies in between, the entry is replayed.
  if (Object.keys(changedValues).length > 0) {
    await storage.setMany(changedValues);
  }
  if (removedKeys.length > 0) {
    await storage.removeMany(removedKeys);
  }
}

/**
 * Mirrors the cache and the outbox to storage, which must hold the current state already.
 * Returns a function that stops it and resolves after the last write.
 */
export const startPersister =
  (accountId: string): AppThunk<() => Promise<void>> =>
  (dispatch, getState, { services }) => {
    const selectStoredValues = createStoredValuesSelector(accountId);
    let savedValues = selectStoredValues(getState());
    let latestValues = savedValues;

    const task = createRetryingTask(async () => {
      const values = latestValues;
      const isSaved = await writeDifference(services.storage, savedValues, values).then(
        () => true,
        () => false,
      );
      savedValues = isSaved ? values : savedValues;
      if (isSaved === getState().sync.isStorageFailing) {
        dispatch(storageWriteFinished({ isSaved }));
      }
      return isSaved;
    });
    const unsubscribe = dispatch(
      watchState(selectStoredValues, values => {
        latestValues = values;
        task.run();
      }),
    );

    return async () => {
      unsubscribe();
      await task.run();
      task.stop();
    };
  };
