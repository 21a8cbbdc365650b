import { useNavigation } from '@react-navigation/native';
import { useFormikContext, type FormikHelpers } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useExtractOrderDraftMutation } from '../../../api/generated';
import { FormDialog } from '../../../components/form/FormDialog';
import { PasteButton } from '../../../components/form/PasteButton';
import { TextField } from '../../../components/form/TextField';
import { createTextSchema } from '../../../components/form/validation';
import { SettingsRow } from '../../../components/SettingsRow';
import type { OrderPrefill, RootScreenProps } from '../../../navigation/routes';
import type { FormBlocks, OrderValues } from '../../orders/orderValues';
import { applyPrefill } from '../applyPrefill';
import { buildDraftPrefill, hasDetails, MAX_DRAFT_TEXT_LENGTH } from '../draftPrefill';

const schema = z.object({ text: createTextSchema(MAX_DRAFT_TEXT_LENGTH) });

type PasteValues = z.infer<typeof schema>;

/** Fills the surrounding order editor from pasted chat text. */
export function PasteChatCard({ prefill, blocks }: { prefill: OrderPrefill; blocks: FormBlocks }) {
  const { t } = useTranslation('drafts');
  const navigation = useNavigation<RootScreenProps<'OrderEditor'>['navigation']>();
  const editor = useFormikContext<OrderValues>();
  const [extractDraft] = useExtractOrderDraftMutation();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  const fillEditor = async ({ text }: PasteValues, helpers: FormikHelpers<PasteValues>) => {
    const draft = await extractDraft({ draftRequest: { text } }).unwrap();
    if (!hasDetails(draft)) {
      helpers.setStatus(t('paste.nothingFound'));
      return false;
    }
    const draftPrefill = buildDraftPrefill(draft, text);
    await editor.setValues(values => applyPrefill(values, draftPrefill, blocks));
    const { sourceText, emptyFields, lettering } = draftPrefill;
    navigation.setParams({ prefill: { ...prefill, sourceText, emptyFields, lettering } });
  };

  return (
    <>
      <SettingsRow
        icon="sparkles"
        title={t('paste.title')}
        subtitle={prefill.sourceText ? undefined : t('paste.summary')}
        onPress={() => setIsDialogVisible(true)}
      />
      <FormDialog
        isVisible={isDialogVisible}
        title={t('paste.title')}
        message={t('paste.summary')}
        submitLabel={t('paste.submit')}
        initialValues={{ text: '' }}
        schema={schema}
        onSubmit={fillEditor}
        onClose={() => setIsDialogVisible(false)}
      >
        {form => (
          <>
            <TextField
              multiline
              name="text"
              label={t('paste.field')}
              placeholder={t('paste.example')}
            />
            <PasteButton onPaste={text => form.setFieldValue('text', text)} />
          </>
        )}
      </FormDialog>
    </>
  );
}
