import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { Conversation } from '../../../api/generated';
import { queueCommand, useAppDispatch } from '../../../store';

function subscribeToAppState(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

const isInForeground = () => AppState.currentState !== 'background';

/** Marks the conversation as read while the owner can see it. */
export function useMarkAsRead({ id: conversationId, unread, lastSequence }: Conversation): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isForeground = useSyncExternalStore(subscribeToAppState, isInForeground);
  const shouldMark = unread > 0 && isFocused && isForeground;

  useEffect(() => {
    if (shouldMark) {
      dispatch(
        queueCommand({ type: 'markConversationRead', conversationId, sequence: lastSequence }),
      );
    }
  }, [dispatch, shouldMark, conversationId, lastSequence]);
}
