import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Answer, AnswerPhoto } from '../../../../api/generated';
import { ImageViewer } from '../../../../components/ImageViewer';
import { LabelledValue } from '../../../../components/LabelledValue';
import { RemoteImage } from '../../../../components/RemoteImage';
import { Row } from '../../../../components/Stack';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { formatSeoulDate } from '../../../../domain/dateFormat';
import { useLanguage } from '../../../../i18n';

export function PhotoList({ label, photos }: { label: string; photos: AnswerPhoto[] }) {
  const { t } = useTranslation('orderDetail');
  const [viewedPath, setViewedPath] = useState<string | null>(null);

  return (
    <LabelledValue label={label}>
      <Row wrap>
        {photos.map((photo, index) => (
          <Touchable
            key={photo.id}
            aria-label={t('openPhoto', { label, position: index + 1 })}
            onPress={() => setViewedPath(photo.url)}
          >
            <RemoteImage path={photo.thumbnailUrl} size={56} placeholderIcon="image-outline" />
          </Touchable>
        ))}
      </Row>
      <ImageViewer path={viewedPath} onClose={() => setViewedPath(null)} />
    </LabelledValue>
  );
}

export function AnswerList({ answers }: { answers: Answer[] }) {
  const language = useLanguage();

  return answers.map(({ questionId, label, type, values, photos }) =>
    type === 'photo' ? (
      <PhotoList key={questionId} label={label} photos={photos} />
    ) : (
      <LabelledValue key={questionId} label={label}>
        <Text selectable variant={type === 'longText' ? 'body' : 'row'}>
          {type === 'date' ? formatSeoulDate(values[0], 'full', language) : values.join(', ')}
        </Text>
      </LabelledValue>
    ),
  );
}
