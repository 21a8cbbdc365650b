import { useTranslation } from 'react-i18next';

import { useFormat } from '../hooks/useFormat';
import type { Answer } from '../types';
import styles from './AnswerList.module.css';
import { Thumbnail } from './Thumbnail';

export function AnswerList({ answers }: { answers: Answer[] }) {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormat();
  if (answers.length === 0) {
    return null;
  }
  return (
    <dl className={styles.list}>
      {answers.map(({ questionId, label, type, values, photos }) => (
        <div key={questionId}>
          <dt>{label}</dt>
          <dd>
            {type === 'photo' &&
              photos.map((photo, index) => (
                <Thumbnail
                  key={photo.id}
                  url={photo.thumbnailUrl}
                  size={48}
                  description={t('photos.description', { number: index + 1 })}
                />
              ))}
            {type === 'date' && formatCalendarDate(values[0], 'full')}
            {type !== 'photo' && type !== 'date' && values.join(', ')}
          </dd>
        </div>
      ))}
    </dl>
  );
}
