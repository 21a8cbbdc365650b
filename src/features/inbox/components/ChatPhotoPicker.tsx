import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AnswerPhoto } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/dialog/Dialog';
import { Icon } from '../../../components/Icon';
import { RemoteImage } from '../../../components/RemoteImage';
import { Row } from '../../../components/Stack';
import { Touchable } from '../../../components/Touchable';
import { toggleValue } from '../../../domain/selection';
import { useSheetResult } from '../../../hooks/useSheetResult';
import { palette, radii, spacing } from '../../../theme';
import { MAX_ORDER_PHOTO_COUNT } from '../../orders/orderValues';

interface ChatPhotoPickerProps {
  isVisible: boolean;
  photos: AnswerPhoto[];
  onContinue(photos: AnswerPhoto[]): void;
  onClose(): void;
}

export function ChatPhotoPicker({ isVisible, photos, onContinue, onClose }: ChatPhotoPickerProps) {
  const { t } = useTranslation('inbox');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const { closeWithResult, onHidden } = useSheetResult(onClose, onContinue);
  const count = selectedIds.length;

  const togglePhoto = (photoId: string) => setSelectedIds(ids => toggleValue(ids, photoId));

  return (
    <Sheet
      isVisible={isVisible}
      title={t('photos.title')}
      message={t('photos.hint', { max: MAX_ORDER_PHOTO_COUNT })}
      onClose={onClose}
      onHidden={() => {
        setSelectedIds([]);
        onHidden();
      }}
      footer={
        <Button
          fill
          label={count > 0 ? t('photos.continue', { count }) : t('photos.skip')}
          onPress={() => closeWithResult(photos.filter(({ id }) => selectedIds.includes(id)))}
        />
      }
    >
      <Row wrap>
        {photos.map(({ id, thumbnailUrl }, index) => {
          const isSelected = selectedIds.includes(id);
          return (
            <Touchable
              key={id}
              role="checkbox"
              aria-label={t('photos.label', { number: index + 1 })}
              aria-checked={isSelected}
              disabled={!isSelected && count >= MAX_ORDER_PHOTO_COUNT}
              onPress={() => togglePhoto(id)}
              style={[styles.photo, isSelected && styles.selected]}
            >
              <RemoteImage path={thumbnailUrl} size={96} placeholderIcon="image-outline" />
              <View style={styles.check}>
                <Icon
                  name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                  color={isSelected ? 'accentFill' : 'secondaryText'}
                />
              </View>
            </Touchable>
          );
        })}
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  photo: { padding: 2, borderWidth: 2, borderColor: palette.transparent, borderRadius: radii.md },
  selected: { borderColor: palette.accent },
  check: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: palette.card,
  },
});
