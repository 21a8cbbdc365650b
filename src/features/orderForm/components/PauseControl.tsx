import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useSetFormPauseMutation, type FormPause, type OrderForm } from '../../../api/generated';
import { Banner } from '../../../components/Banner';
import { FormDialog } from '../../../components/form/FormDialog';
import { TextField } from '../../../components/form/TextField';
import { createTextSchema } from '../../../components/form/validation';
import { SwitchRow } from '../../../components/Switch';
import { showErrorToast, showToast } from '../../../components/Toast';
import { useCacheOrderForm } from '../hooks/useFormDraft';

const MAX_NOTICE_LENGTH = 300;

const schema = z.object({
  pauseNotice: createTextSchema(MAX_NOTICE_LENGTH, { isOptional: true }),
});

/** Pausing and resuming take effect immediately, apart from the draft. */
export function PauseControl({ form }: { form: OrderForm }) {
  const { t } = useTranslation(['orderForm', 'common']);
  const cacheOrderForm = useCacheOrderForm();
  const [setFormPause, { isLoading }] = useSetFormPauseMutation();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  const savePause = async (formPause: FormPause) => {
    cacheOrderForm(await setFormPause({ formPause }).unwrap());
    showToast({ message: t(formPause.isPaused ? 'pause.pausedToast' : 'pause.resumedToast') });
  };

  const handleSwitch = (takesOrders: boolean) =>
    takesOrders ? savePause({ isPaused: false }).catch(showErrorToast) : setIsDialogVisible(true);

  return (
    <>
      <SwitchRow
        label={t('pause.switch')}
        description={t(form.isPaused ? 'pause.pausedDescription' : 'pause.liveDescription')}
        value={!form.isPaused}
        disabled={isLoading}
        onChange={handleSwitch}
      />
      {form.isPaused && (
        <Banner
          isInset
          tone="warning"
          icon="pause-circle"
          message={form.pauseNotice || t('preview.paused')}
          action={{ label: t('pause.editNotice'), onPress: () => setIsDialogVisible(true) }}
        />
      )}
      <FormDialog
        isVisible={isDialogVisible}
        title={t('pause.title')}
        message={t('pause.pausedDescription')}
        submitLabel={form.isPaused ? t('common:save') : t('pause.title')}
        initialValues={{ pauseNotice: form.pauseNotice }}
        schema={schema}
        onSubmit={({ pauseNotice }) => savePause({ isPaused: true, pauseNotice })}
        onClose={() => setIsDialogVisible(false)}
      >
        <TextField
          multiline
          name="pauseNotice"
          label={t('pause.notice')}
          placeholder={t('pause.noticePlaceholder')}
          characterLimit={MAX_NOTICE_LENGTH}
        />
      </FormDialog>
    </>
  );
}
