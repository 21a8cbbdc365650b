import {
  FormikProvider,
  useFormik,
  type FormikHelpers,
  type FormikProps,
  type FormikValues,
} from 'formik';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { z } from 'zod';

import { toApiError } from '../../api/errors';
import { useIsMountedRef } from '../../hooks/useIsMountedRef';
import { getErrorMessage } from '../../i18n';
import { useUnsavedChangesGuard } from '../../navigation/unsavedChanges';
import { showErrorToast } from '../Toast';
import { FocusOrderContext, type InputRef } from './focusOrder';
import { mapFieldErrors, validateValues } from './validation';

export interface SubmitHelpers<Values> extends FormikHelpers<Values> {
  /** The top-level values that differ from those the owner started from. */
  editedNames: string[];
}

export interface FormProps<Values, Output> {
  /** May change at any time; new values are adopted only while there are no unsaved edits. */
  initialValues: Values;
  schema: z.ZodType<Output>;
  /**
   * Receives the output of `schema`. A rejection is shown beside its fields, or in `FormError`.
   * Resolve to `false` when nothing was saved, so that the edits still count as unsaved.
   */
  onSubmit(output: Output, helpers: SubmitHelpers<Values>): unknown;
  warnsBeforeDiscard?: boolean;
  children: ReactNode | ((form: FormikProps<Values>) => ReactNode);
}

function listEditedNames(values: FormikValues, initialValues: FormikValues): string[] {
  return Object.keys(values).filter(
    name => JSON.stringify(values[name]) !== JSON.stringify(initialValues[name]),
  );
}

export function Form<Values extends FormikValues, Output>({
  initialValues,
  schema,
  onSubmit,
  warnsBeforeDiscard = true,
  children,
}: FormProps<Values, Output>) {
  const isMounted = useIsMountedRef();
  const [inputRefs] = useState<InputRef[]>([]);

  const form: ReturnType<typeof useFormik<Values>> = useFormik<Values>({
    initialValues,
    // Validating on blur would erase the server's field errors before the owner changes anything.
    validateOnBlur: false,
    validate: values => validateValues(schema, values),
    onSubmit: async (values, helpers) => {
      helpers.setStatus(undefined);
      try {
        const editedNames = listEditedNames(values, form.initialValues);
        const result = await onSubmit(schema.parse(values), { ...helpers, editedNames });
        if (result !== false) {
          helpers.resetForm({ values });
        }
      } catch (error) {
        if (!isMounted.current) {
          showErrorToast(error);
          return;
        }
        const { fieldErrors } = toApiError(error);
        const errors = mapFieldErrors(fieldErrors, values);
        helpers.setErrors(errors);
        if (Object.keys(errors).length === 0) {
          helpers.setStatus(getErrorMessage(error));
        }
      }
    },
  });
  const { dirty, isSubmitting, resetForm } = form;

  const serializedValues = JSON.stringify(initialValues);
  const adoptedValues = useRef(serializedValues);
  useEffect(() => {
    if (!dirty && !isSubmitting && adoptedValues.current !== serializedValues) {
      adoptedValues.current = serializedValues;
      resetForm({ values: initialValues });
    }
  }, [dirty, isSubmitting, initialValues, serializedValues, resetForm]);

  useUnsavedChangesGuard(warnsBeforeDiscard && dirty && !isSubmitting, () => resetForm());

  return (
    <FormikProvider value={form}>
      <FocusOrderContext value={inputRefs}>
        {typeof children === 'function' ? children(form) : children}
      </FocusOrderContext>
    </FormikProvider>
  );
}
