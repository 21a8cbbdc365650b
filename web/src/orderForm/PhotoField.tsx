import { cameraOutline, closeCircle } from 'ionicons/icons';
import type { ChangeEvent, ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_PHOTO_COUNT } from '../../../src/domain/questions';
import { IconButton } from '../components/Button';
import { FieldGroup } from '../components/FieldGroup';
import { Icon } from '../components/Icon';
import { Spinner } from '../components/Spinner';
import { Thumbnail } from '../components/Thumbnail';
import { useErrorMessage } from '../hooks/useErrorMessage';
import { useOrderForm } from './OrderFormContext';
import styles from './PhotoField.module.css';
import { usePhotoUpload } from './usePhotoUpload';

interface PhotoFieldProps extends Omit<ComponentProps<typeof FieldGroup>, 'children'> {
  photoIds: string[];
  onChange: (photoIds: string[]) => void;
}

export function PhotoField({ photoIds, onChange, error, ...groupProps }: PhotoFieldProps) {
  const { t } = useTranslation();
  const { page, draft } = useOrderForm();
  const { uploadFiles, isUploading, errorCode } = usePhotoUpload(photoIds, onChange);
  const uploadError = useErrorMessage()(errorCode);

  const handleFilesPicked = ({ target }: ChangeEvent<HTMLInputElement>) => {
    const files = Array.from(target.files ?? []);
    // Picking the same file again fires no event unless the input is cleared.
    target.value = '';
    if (!isUploading) {
      uploadFiles(files);
    }
  };

  return (
    <FieldGroup {...groupProps} error={uploadError ?? error}>
      <div className={styles.tiles}>
        {photoIds.map((photoId, index) => (
          <div key={photoId} className={styles.photo}>
            <Thumbnail
              url={draft.thumbnailUrls[photoId]}
              size={84}
              description={t('photos.description', { number: index + 1 })}
            />
            <IconButton
              icon={closeCircle}
              label={t('photos.remove', { number: index + 1 })}
              disabled={isUploading}
              onClick={() => onChange(photoIds.filter(id => id !== photoId))}
            />
          </div>
        ))}
        {photoIds.length < MAX_PHOTO_COUNT && (
          <label className={styles.picker}>
            {isUploading ? <Spinner /> : <Icon source={cameraOutline} size={24} />}
            <span aria-live="polite">{t(isUploading ? 'photos.uploading' : 'photos.add')}</span>
            <input
              type="file"
              accept="image/*,.heic,.heif"
              multiple
              className="visually-hidden"
              onChange={handleFilesPicked}
            />
          </label>
        )}
      </div>
      <p className={styles.limits}>
        {t('photos.limits', { maxCount: MAX_PHOTO_COUNT, megabytes: page.maxPhotoBytes / 2 ** 20 })}
      </p>
    </FieldGroup>
  );
}
