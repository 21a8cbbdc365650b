import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { Sheet } from './Dialog';

interface PickerDialogProps {
  isVisible: boolean;
  title: string;
  onConfirm(): void;
  onCancel(): void;
  children: ReactNode;
}

/** Hosts an inline picker control, with Cancel and Done. */
export function PickerDialog({
  isVisible,
  title,
  onConfirm,
  onCancel,
  children,
}: PickerDialogProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      onClose={onCancel}
      footer={
        <>
          <Button fill variant="secondary" label={t('cancel')} onPress={onCancel} />
          <Button fill label={t('done')} onPress={onConfirm} />
        </>
      }
    >
      {children}
    </Sheet>
  );
}
