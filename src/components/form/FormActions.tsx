import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { selectIsUploading } from '../../api/uploads';
import { useLayout } from '../../hooks/useLayout';
import { translateErrorCode } from '../../i18n';
import { useConfirmDiscard } from '../../navigation/unsavedChanges';
import { useAppSelector } from '../../store';
import { spacing } from '../../theme';
import { ActionBar } from '../ActionBar';
import { Banner } from '../Banner';
import { Button, type ButtonProps } from '../Button';

export function SubmitButton(props: ButtonProps) {
  const { submitForm, isSubmitting } = useFormikContext();
  return <Button isLoading={isSubmitting} onPress={submitForm} {...props} />;
}

/** Shows why the last submission failed, when the reason belongs to no field. */
export function FormError() {
  const { status } = useFormikContext();
  return status ? <Banner isInset tone="danger" message={status} /> : null;
}

interface FormActionBarProps {
  submitLabel?: string;
  isDiscardHidden?: boolean;
  /** Content at the start of the bar, such as a delete button. */
  leading?: ReactNode;
}

/** Docked Discard and Save buttons, under a banner that reports a failed submission. */
export function FormActionBar({ submitLabel, isDiscardHidden, leading }: FormActionBarProps) {
  const { t } = useTranslation();
  const { hasSidebar } = useLayout();
  const isUploading = useAppSelector(selectIsUploading);
  const confirmDiscard = useConfirmDiscard();
  const { dirty, status, errors, submitCount, isSubmitting, resetForm } = useFormikContext();

  // The invalid field may be scrolled out of view.
  const hasInvalidFields = submitCount > 0 && Object.keys(errors).length > 0;
  const errorMessage = hasInvalidFields ? translateErrorCode('invalid_fields') : status;

  const handleDiscard = async () => {
    if (await confirmDiscard()) {
      resetForm();
    }
  };

  return (
    <View>
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
      <ActionBar>
        {leading ? <View style={styles.leading}>{leading}</View> : null}
        {dirty && !isDiscardHidden && (
          <Button
            variant="secondary"
            label={t('discard')}
            disabled={isSubmitting}
            onPress={handleDiscard}
          />
        )}
        <SubmitButton
          label={submitLabel ?? t('save')}
          disabled={isUploading}
          fill={!hasSidebar}
          style={hasSidebar && styles.submitButton}
        />
      </ActionBar>
    </View>
  );
}

const styles = StyleSheet.create({
  leading: { marginRight: 'auto', paddingHorizontal: spacing.xs },
  submitButton: { minWidth: 160 },
});
