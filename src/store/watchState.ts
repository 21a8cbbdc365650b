import { addListener, type UnsubscribeListener } from '@reduxjs/toolkit';

import type { RootState } from './rootReducer';
import type { AppDispatch, AppThunk } from './types';

export const addAppListener = addListener.withTypes<RootState, AppDispatch>();

/** Calls `onChange` whenever the result of `select` changes. Returns the unsubscribe function. */
export const watchState =
  <Value>(
    select: (state: RootState) => Value,
    onChange: (value: Value) => void,
  ): AppThunk<UnsubscribeListener> =>
  dispatch =>
    (dispatch as AppDispatch)(
      addAppListener({
        predicate: (_action, state, previousState) => select(state) !== select(previousState),
        effect: (_action, { getState }) => onChange(select(getState())),
      }),
    );
