import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';

import type { Shop } from '../api/generated';
import { getSeoulDate, type SeoulDate } from '../domain/seoulTime';
import { selectShop } from './cache/shopSlice';
import type { RootState } from './rootReducer';
import { syncNow } from './sync/fetchChanges';
import { getServerNow } from './sync/syncSelectors';
import { realtimeEventReceived } from './sync/syncSlice';
import type { AppDispatch } from './types';
import { addAppListener } from './watchState';

const CLOCK_INTERVAL_MS = 30_000;

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

/** Returns the shop on a signed-in screen. */
export function useShop(): Shop {
  const shop = useAppSelector(selectShop);
  if (!shop) {
    throw new Error('useShop requires the session status signedIn');
  }
  return shop;
}

/** Returns the server's time in epoch milliseconds, refreshed twice a minute. */
export function useNow(): number {
  const store = useStore<RootState>();
  const [now, setNow] = useState(() => getServerNow(store.getState()));
  useEffect(() => {
    const timer = setInterval(() => setNow(getServerNow(store.getState())), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [store]);
  return now;
}

export function useToday(): SeoulDate {
  return getSeoulDate(useNow());
}

/** Calls `onEvent` with the payload of every Socket.IO event named `name`. */
export function useRealtimeEvent<Data>(name: string, onEvent: (data: Data) => void): void {
  const dispatch = useAppDispatch();
  const handleEvent = useEffectEvent(onEvent);
  useEffect(
    () =>
      dispatch(
        addAppListener({
          actionCreator: realtimeEventReceived,
          effect: ({ payload }) => {
            if (payload.name === name) {
              handleEvent(payload.data as Data);
            }
          },
        }),
      ),
    [dispatch, name],
  );
}

/** Returns the `refreshing` and `onRefresh` props of a list that shows cached records. */
export function usePullToRefresh() {
  const dispatch = useAppDispatch();
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = async () => {
    setRefreshing(true);
    await dispatch(syncNow());
    setRefreshing(false);
  };
  return { refreshing, onRefresh };
}
