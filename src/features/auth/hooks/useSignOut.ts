import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../../components/dialog/useConfirm';
import { selectPendingCount, signOut, useAppDispatch, useAppSelector } from '../../../store';

/** Returns a function that signs out after a confirmation, which names any unsent changes. */
export function useSignOut() {
  const { t } = useTranslation('auth');
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const pendingCount = useAppSelector(selectPendingCount);

  return async () => {
    const isConfirmed = await confirm({
      title: t('signOut.title'),
      message:
        pendingCount > 0 ? t('signOut.pending', { count: pendingCount }) : t('signOut.message'),
      confirmLabel: t('signOut.action'),
      isDestructive: pendingCount > 0,
    });
    if (isConfirmed) {
      await dispatch(signOut());
    }
  };
}
