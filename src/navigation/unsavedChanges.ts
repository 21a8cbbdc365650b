import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { createContext, useContext, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../components/dialog/useConfirm';

/** Resolves to true when the editor may be left. */
export type LeaveGuard = () => Promise<boolean>;

const screenGuards = new Set<LeaveGuard>();

/** A dialog provides its own set, so that closing it asks only about its own form. */
export const LeaveGuardsContext = createContext(screenGuards);

/** Asks about every editor with unsaved changes. Resolves to false when the owner keeps one. */
export async function confirmLeave(guards = screenGuards): Promise<boolean> {
  for (const guard of [...guards]) {
    if (!(await guard())) {
      return false;
    }
  }
  return true;
}

export function useConfirmDiscard() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('unsavedChanges.title'),
      message: t('unsavedChanges.message'),
      confirmLabel: t('unsavedChanges.discard'),
      cancelLabel: t('unsavedChanges.keepEditing'),
      isDestructive: true,
    });
}

/**
 * Asks before going back, switching sections or selecting another record while `hasChanges`.
 * `onDiscard` must reset the editor, because a section stays mounted after it is left.
 */
export function useUnsavedChangesGuard(hasChanges: boolean, onDiscard?: () => void): void {
  const navigation = useNavigation();
  const guards = useContext(LeaveGuardsContext);
  const confirmDiscard = useConfirmDiscard();
  // A section switch also pops pushed screens, which must not ask a second time.
  const isDiscarded = useRef(false);

  const guard: LeaveGuard = async () => {
    if (!isDiscarded.current && (await confirmDiscard())) {
      isDiscarded.current = true;
      onDiscard?.();
    }
    return isDiscarded.current;
  };
  const latestGuard = useRef(guard);
  latestGuard.current = guard;

  useEffect(() => {
    if (!hasChanges) {
      return;
    }
    isDiscarded.current = false;
    const registeredGuard = () => latestGuard.current();
    guards.add(registeredGuard);
    return () => {
      guards.delete(registeredGuard);
    };
  }, [hasChanges, guards]);

  usePreventRemove(hasChanges && guards === screenGuards, async ({ data }) => {
    if (await guard()) {
      navigation.dispatch(data.action);
    }
  });
}
