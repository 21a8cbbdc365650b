import type { FormikValues } from 'formik';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmLeave, LeaveGuardsContext, type LeaveGuard } from '../../navigation/unsavedChanges';
import { Button } from '../Button';
import { DialogFrame, useDialogPlacement, type DialogVariant } from '../dialog/DialogFrame';
import { ModalSurface } from '../dialog/ModalSurface';
import { Form, type FormProps } from './Form';
import { FormError, SubmitButton } from './FormActions';

interface FormDialogProps<Values, Output> extends FormProps<Values, Output> {
  isVisible: boolean;
  title: string;
  message?: string;
  variant?: DialogVariant;
  submitLabel?: string;
  isDestructive?: boolean;
  /** Called after a successful submission, and on dismissal once unsaved edits are given up. */
  onClose(): void;
  /** Content before the Cancel button, such as a delete button. */
  leadingAction?: ReactNode;
}

/** A `Form` in a dialog. It starts from `initialValues` each time it opens. */
export function FormDialog<Values extends FormikValues, Output>({
  isVisible,
  title,
  message,
  variant = 'sheet',
  submitLabel,
  isDestructive,
  leadingAction,
  onClose,
  onSubmit,
  children,
  ...formProps
}: FormDialogProps<Values, Output>) {
  const { t } = useTranslation();
  const placement = useDialogPlacement(variant);
  const [leaveGuards] = useState(() => new Set<LeaveGuard>());

  const handleDismiss = async () => {
    if (await confirmLeave(leaveGuards)) {
      onClose();
    }
  };

  const handleSubmit: typeof onSubmit = async (output, helpers) => {
    const result = await onSubmit(output, helpers);
    if (result !== false) {
      onClose();
    }
    return result;
  };

  const footer = (
    <>
      {leadingAction}
      <Button fill variant="secondary" label={t('cancel')} onPress={handleDismiss} />
      <SubmitButton
        fill
        variant={isDestructive ? 'danger' : 'primary'}
        label={submitLabel ?? t('save')}
      />
    </>
  );

  return (
    <ModalSurface isVisible={isVisible} label={title} placement={placement} onClose={handleDismiss}>
      <LeaveGuardsContext value={leaveGuards}>
        <Form onSubmit={handleSubmit} {...formProps}>
          {form => (
            <DialogFrame
              variant={variant}
              title={title}
              message={message}
              footer={footer}
              onClose={handleDismiss}
            >
              {typeof children === 'function' ? children(form) : children}
              <FormError />
            </DialogFrame>
          )}
        </Form>
      </LeaveGuardsContext>
    </ModalSurface>
  );
}
