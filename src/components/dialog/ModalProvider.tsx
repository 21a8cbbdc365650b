import {
  Fragment,
  useCallback,
  useEffect,
  useMemo,
  useReducer,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { v4 as createUuid } from 'uuid';

import {
  ModalStackContext,
  reduceModalEntries,
  ShowPromptContext,
  type ShowPrompt,
} from './modalStack';

interface ModalProviderProps {
  /** An open prompt is dismissed when this changes, so that it cannot outlive its session. */
  promptScope: string;
  children: ReactNode;
}

/**
 * Coordinates modals for iOS, which presents a modal only from the top-most one and never while
 * another is closing. A prompt is therefore rendered inside the top-most open modal, if any.
 */
export function ModalProvider({ promptScope, children }: ModalProviderProps) {
  const windowInsets = useSafeAreaInsets();
  const [entries, dispatch] = useReducer(reduceModalEntries, []);
  const [prompt, setPrompt] = useState<ReactNode>(null);
  const dismissOpenPrompt = useRef<() => void>(null);

  useEffect(() => dismissOpenPrompt.current?.(), [promptScope]);

  const showPrompt = useCallback<ShowPrompt>(
    render =>
      new Promise(resolve => {
        // A double tap asks twice; the second request counts as dismissed.
        if (dismissOpenPrompt.current) {
          resolve(undefined);
          return;
        }
        const settle: typeof resolve = result => {
          dismissOpenPrompt.current = null;
          setPrompt(null);
          resolve(result);
        };
        dismissOpenPrompt.current = () => settle(undefined);
        // The key resets the state when one prompt directly follows another of the same type.
        setPrompt(<Fragment key={createUuid()}>{render(settle)}</Fragment>);
      }),
    [],
  );

  const promptHostId = entries
    .filter(entry => entry.canHostPrompt && entry.phase === 'open')
    .at(-1)?.id;
  const stack = useMemo(
    () => ({ entries, dispatch, prompt, promptHostId, windowInsets }),
    [entries, prompt, promptHostId, windowInsets],
  );

  return (
    <ShowPromptContext value={showPrompt}>
      <ModalStackContext value={stack}>
        {children}
        {promptHostId === undefined && prompt}
      </ModalStackContext>
    </ShowPromptContext>
  );
}
