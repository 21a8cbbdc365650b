import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { Dialog } from './Dialog';
import { useShowPrompt } from './modalStack';
import { usePromptDialog } from './usePromptDialog';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmDialogProps extends ConfirmOptions {
  onSettle(isConfirmed: true | undefined): void;
}

function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onSettle,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  const { dialogProps, closeWithResult } = usePromptDialog(onSettle);

  return (
    <Dialog
      {...dialogProps}
      title={title}
      message={message}
      footer={
        <>
          <Button
            fill
            variant="secondary"
            label={cancelLabel ?? t('cancel')}
            onPress={dialogProps.onClose}
          />
          <Button
            fill
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => closeWithResult(true)}
          />
        </>
      }
    />
  );
}

/** Returns a function that asks a question and resolves to true when the owner confirms. */
export function useConfirm() {
  const showPrompt = useShowPrompt();
  return useCallback(
    async (options: ConfirmOptions): Promise<boolean> =>
      (await showPrompt<true>(settle => <ConfirmDialog {...options} onSettle={settle} />)) ?? false,
    [showPrompt],
  );
}
