import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useUploadPickedImageMutation } from '../../api/uploads';
import { MAX_PHOTO_COUNT } from '../../domain/questions';
import { usePickImage } from '../../hooks/usePickImage';
import { getErrorMessage } from '../../i18n';
import type { PickedImage } from '../../services';
import { useShop } from '../../store';
import { palette, radii } from '../../theme';
import { FieldFrame, type FieldFrameProps } from '../form/FieldFrame';
import { Icon } from '../Icon';
import { RemoteImage } from '../RemoteImage';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const TILE_SIZE = 80;

interface PhotoAnswerInputProps extends FieldFrameProps {
  photoIds: string[];
  maxCount?: number;
  onChange(photoIds: string[]): void;
}

/** Uploads each picked photo immediately and reports the media ids. */
export function PhotoAnswerInput({
  photoIds,
  maxCount = MAX_PHOTO_COUNT,
  onChange,
  ...frameProps
}: PhotoAnswerInputProps) {
  const { t } = useTranslation('orderForm');
  const shop = useShop();
  const pickImage = usePickImage();
  const [uploadImage, upload] = useUploadPickedImageMutation();

  // The enclosing form can change during an upload, which makes that render's props stale.
  const latestProps = useRef({ photoIds, onChange });
  latestProps.current = { photoIds, onChange };

  const handlePick = async (image: PickedImage) => {
    const { data: media } = await uploadImage(image);
    if (media) {
      latestProps.current.onChange([...latestProps.current.photoIds, media.id]);
    }
  };

  const uploadMessage = upload.error && getErrorMessage(upload.error);

  return (
    <FieldFrame {...frameProps} error={uploadMessage ?? frameProps.error}>
      <Row wrap>
        {photoIds.map((photoId, index) => (
          <Touchable
            key={photoId}
            aria-label={t('answer.removePhoto', { number: index + 1 })}
            onPress={() => onChange(photoIds.filter(id => id !== photoId))}
          >
            <RemoteImage
              path={`/media/${shop.id}/${photoId}-thumbnail.jpg`}
              size={TILE_SIZE}
              placeholderIcon="image-outline"
            />
            <Column style={styles.removeMark}>
              <Icon name="close" size={16} color="inverseText" />
            </Column>
          </Touchable>
        ))}
        {photoIds.length < maxCount && (
          <Touchable
            aria-label={t('answer.addPhoto', { label: frameProps.label })}
            disabled={upload.isLoading}
            onPress={() => pickImage(handlePick)}
            style={styles.addTile}
          >
            {upload.isLoading ? (
              <ActivityIndicator color={palette.accent} />
            ) : (
              <Icon name="camera-outline" size={24} color="accentText" />
            )}
            <Text variant="captionStrong" color="accentText">
              {photoIds.length}/{maxCount}
            </Text>
          </Touchable>
        )}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  removeMark: {
    position: 'absolute',
    top: 4,
    right: 4,
    padding: 3,
    borderRadius: radii.round,
    backgroundColor: palette.text,
  },
  addTile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.accentOutline,
    borderRadius: radii.sm,
  },
});
