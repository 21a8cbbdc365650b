import type { ReactNode } from 'react';

import { DialogFrame, useDialogPlacement, type DialogVariant } from './DialogFrame';
import { ModalSurface } from './ModalSurface';

export interface DialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  variant?: DialogVariant;
  /** A row of buttons that stays visible while the content scrolls. */
  footer?: ReactNode;
  canHostPrompt?: boolean;
  onClose(): void;
  onHidden?(): void;
  children?: ReactNode;
}

/** To open a dialog on top of another, render it among that dialog's children. */
export function Dialog({
  isVisible,
  variant = 'alert',
  canHostPrompt,
  onHidden,
  ...frameProps
}: DialogProps) {
  const placement = useDialogPlacement(variant);
  return (
    <ModalSurface
      isVisible={isVisible}
      label={frameProps.title}
      placement={placement}
      canHostPrompt={canHostPrompt}
      onClose={frameProps.onClose}
      onHidden={onHidden}
    >
      <DialogFrame variant={variant} {...frameProps} />
    </ModalSurface>
  );
}

export function Sheet(props: Omit<DialogProps, 'variant'>) {
  return <Dialog variant="sheet" {...props} />;
}
