import { useTranslation } from 'react-i18next';

import type { Order } from '../../../../api/generated';
import { Divider } from '../../../../components/Divider';
import { LabelledValue } from '../../../../components/LabelledValue';
import { Text } from '../../../../components/Text';
import { AnswerList, PhotoList } from './AnswerList';

/** The answers that belong to the whole order, its photos and the owner's note. */
export function OrderAnswers({ order: { answers, photos, note } }: { order: Order }) {
  const { t } = useTranslation('orderDetail');
  if (answers.length === 0 && photos.length === 0 && !note) {
    return null;
  }

  return (
    <>
      <Divider />
      <AnswerList answers={answers} />
      {photos.length > 0 && <PhotoList label={t('photos')} photos={photos} />}
      {note ? (
        <LabelledValue label={t('note')}>
          <Text selectable>{note}</Text>
        </LabelledValue>
      ) : null}
    </>
  );
}
