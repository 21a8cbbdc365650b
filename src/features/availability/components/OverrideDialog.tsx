import { useTranslation } from 'react-i18next';

import {
  useDeleteDateOverridesMutation,
  useSetDateOverridesMutation,
  type DateOverrideInput,
} from '../../../api/generated';
import { Button } from '../../../components/Button';
import { FormDialog } from '../../../components/form/FormDialog';
import { showErrorToast, showToast } from '../../../components/Toast';
import type { DateRange } from '../../../domain/seoulTime';
import { openOrder } from '../../../navigation/openSection';
import { useShop } from '../../../store';
import { createOverrideSchema, toOverrideValues } from '../overrideForm';
import type { OverridePeriod } from '../periods';
import { BookedOrders } from './BookedOrders';
import { OverrideFields } from './OverrideFields';

interface OverrideDialogProps {
  isVisible: boolean;
  period: OverridePeriod;
  /** `period` exists on the server. */
  isSaved: boolean;
  allowedRange: DateRange;
  onClose(): void;
}

export function OverrideDialog({
  period,
  isSaved,
  allowedRange,
  ...dialogProps
}: OverrideDialogProps) {
  const { t } = useTranslation(['availability', 'common']);
  const shop = useShop();
  const [setDateOverrides] = useSetDateOverridesMutation();
  const [deleteDateOverrides, { isLoading: isResetting }] = useDeleteDateOverridesMutation();
  const savedRange = { from: period.from, to: period.to };

  const handleSubmit = async (values: DateOverrideInput) => {
    const replaces = isSaved ? savedRange : null;
    await setDateOverrides({ dateOverrideInput: { ...values, replaces } }).unwrap();
    showToast({ message: t('common:saved') });
  };

  const handleReset = async () => {
    await deleteDateOverrides(savedRange).unwrap();
    dialogProps.onClose();
    showToast({ message: t('editor.resetToast') });
  };

  const handleOpenOrder = (orderId: string) => {
    dialogProps.onClose();
    openOrder(orderId);
  };

  return (
    <FormDialog
      {...dialogProps}
      title={t('editor.title')}
      initialValues={toOverrideValues(shop, period)}
      schema={createOverrideSchema({ needsChange: t('editor.needsChange') })}
      onSubmit={handleSubmit}
    >
      {({ values, dirty }) => (
        <>
          <OverrideFields allowedRange={allowedRange} />
          <BookedOrders
            range={values}
            isClosed={values.isClosed}
            onOpenOrder={isSaved && !dirty ? handleOpenOrder : undefined}
          />
          {isSaved && (
            <Button
              variant="tinted"
              icon="refresh"
              label={t('editor.reset')}
              isLoading={isResetting}
              onPress={() => handleReset().catch(showErrorToast)}
            />
          )}
        </>
      )}
    </FormDialog>
  );
}
