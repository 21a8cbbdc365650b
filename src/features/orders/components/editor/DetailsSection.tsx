import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../../components/Card';
import { TextField } from '../../../../components/form/TextField';
import { useFormField } from '../../../../components/form/useFormField';
import { PhotoAnswerInput } from '../../../../components/questions/PhotoAnswerInput';
import { Row } from '../../../../components/Stack';
import { listQuestions } from '../../../../domain/questions';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../../customers/customerSchemas';
import { MAX_ORDER_PHOTO_COUNT, type FormBlocks, type OrderValues } from '../../orderValues';
import { AnswerFields } from './AnswerFields';
import { editorStyles } from './editorStyles';

export function DetailsSection({ blocks }: { blocks: FormBlocks }) {
  const { t } = useTranslation('orders');
  const { storedOrder } = useFormikContext<OrderValues>().values;
  const photosField = useFormField<string[]>('photoIds');

  return (
    <Card title={t('editor.details')}>
      <AnswerFields
        name="answers"
        questions={listQuestions(blocks)}
        storedAnswers={storedOrder?.answers}
      />
      <PhotoAnswerInput
        label={t('editor.photos')}
        maxCount={MAX_ORDER_PHOTO_COUNT}
        photoIds={photosField.value}
        error={photosField.error}
        onChange={photosField.onChange}
      />
      <Row wrap gap="md" align="flex-start">
        <TextField
          name="depositorName"
          label={t('editor.depositorName')}
          characterLimit={MAX_NAME_LENGTH}
          autoCorrect={false}
          style={editorStyles.half}
        />
        <TextField
          name="cashReceiptNumber"
          label={t('editor.cashReceiptNumber')}
          inputMode="tel"
          style={editorStyles.half}
        />
      </Row>
      <TextField
        multiline
        name="note"
        label={t('editor.note')}
        hint={t('editor.noteHint')}
        characterLimit={MAX_NOTE_LENGTH}
      />
    </Card>
  );
}
