import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { sizes, spacing } from '../theme';
import { useActionMenu } from './dialog/useActionMenu';
import { IconButton } from './IconButton';

// Below the scroll view's own threshold, so the drag wins over scrolling.
const DRAG_THRESHOLD = 4;

interface DragHandleProps {
  label: string;
  onDrag(offset: number): void;
  onDrop(offset: number): void;
  onMoveUp?(): void;
  onMoveDown?(): void;
}

export function DragHandle({ label, onDrag, onDrop, onMoveUp, onMoveDown }: DragHandleProps) {
  const { t } = useTranslation();
  const showActionMenu = useActionMenu();
  const hasDragged = useRef(false);

  const pan = usePanGesture({
    runOnJS: true,
    activeOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onBegin: () => {
      hasDragged.current = false;
    },
    onUpdate: event => {
      hasDragged.current = true;
      onDrag(event.translationY);
    },
    onDeactivate: event => onDrop(event.canceled ? 0 : event.translationY),
  });

  const handlePress = () => {
    // The handle travels with the finger, so the end of a drag can also register as a press.
    if (hasDragged.current) {
      hasDragged.current = false;
      return;
    }
    showActionMenu({
      title: label,
      actions: [
        onMoveUp && { label: t('moveUp'), icon: 'arrow-up', onPress: onMoveUp },
        onMoveDown && { label: t('moveDown'), icon: 'arrow-down', onPress: onMoveDown },
      ],
    });
  };

  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false}>
        <IconButton
          icon="reorder-two"
          label={t('reorder', { label })}
          color="secondaryText"
          disabled={!onMoveUp && !onMoveDown}
          hitSlop={spacing.sm}
          onPress={handlePress}
          style={styles.handle}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: { width: 28, height: sizes.control },
});
