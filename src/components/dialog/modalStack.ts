import { createContext, useContext, type ReactNode } from 'react';
import type { EdgeInsets } from 'react-native-safe-area-context';

export type ModalPhase = 'waiting' | 'open' | 'closing';

export interface ModalEntry {
  id: string;
  phase: ModalPhase;
  /** False for a prompt's own modal. */
  canHostPrompt: boolean;
}

export type ModalAction =
  | { type: 'show'; id: string; canHostPrompt: boolean }
  | { type: 'present' | 'hide' | 'remove'; id: string };

export function reduceModalEntries(entries: ModalEntry[], action: ModalAction): ModalEntry[] {
  const entry = entries.find(({ id }) => id === action.id);
  const setPhase = (phase: ModalPhase) =>
    entries.map(other => (other === entry ? { ...other, phase } : other));
  const removeEntry = () => (entry ? entries.filter(other => other !== entry) : entries);

  switch (action.type) {
    case 'show':
      return entry
        ? setPhase('open')
        : [...entries, { id: action.id, phase: 'waiting', canHostPrompt: action.canHostPrompt }];
    case 'present':
      return setPhase('open');
    case 'hide':
      return entry?.phase === 'open' ? setPhase('closing') : removeEntry();
    case 'remove':
      return removeEntry();
  }
}

interface ModalStack {
  entries: ModalEntry[];
  dispatch(action: ModalAction): void;
  /** The current confirmation or action menu, and the modal that must render it. */
  prompt: ReactNode;
  promptHostId: string | undefined;
  /** A modal covers the window, so it ignores the reduced insets of the pane that opened it. */
  windowInsets: EdgeInsets;
}

/** Shows the element from `render` until it calls `settle`. Undefined means dismissed. */
export type ShowPrompt = <Result>(
  render: (settle: (result: Result | undefined) => void) => ReactNode,
) => Promise<Result | undefined>;

export const ModalStackContext = createContext<ModalStack | null>(null);
export const ShowPromptContext = createContext<ShowPrompt | null>(null);

function requireProvider<Value>(value: Value | null): Value {
  if (value === null) {
    throw new Error('Dialogs require a ModalProvider');
  }
  return value;
}

export const useModalStack = () => requireProvider(useContext(ModalStackContext));
export const useShowPrompt = () => requireProvider(useContext(ShowPromptContext));
