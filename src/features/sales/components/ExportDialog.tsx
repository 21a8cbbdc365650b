import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DateTimeField } from '../../../components/form/fields';
import { FormDialog } from '../../../components/form/FormDialog';
import type { DateRange } from '../../../domain/seoulTime';
import { useOpenDocument } from '../../../hooks/useOpenDocument';

const rangeSchema = z
  .object({ from: z.string(), to: z.string() })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'end_before_start' });

interface ExportDialogProps {
  isVisible: boolean;
  initialRange: DateRange;
  onClose(): void;
}

export function ExportDialog({ isVisible, initialRange, onClose }: ExportDialogProps) {
  const { t } = useTranslation('sales');
  const { openDocument } = useOpenDocument();
  return (
    <FormDialog
      isVisible={isVisible}
      title={t('export.title')}
      message={t('export.message')}
      submitLabel={t('export.submit')}
      initialValues={initialRange}
      schema={rangeSchema}
      warnsBeforeDiscard={false}
      onSubmit={range => openDocument({ type: 'orderExport', ...range })}
      onClose={onClose}
    >
      <DateTimeField name="from" mode="date" label={t('export.from')} />
      <DateTimeField name="to" mode="date" label={t('export.to')} />
    </FormDialog>
  );
}
