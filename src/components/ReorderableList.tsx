import { useRef, useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { DragHandle } from './DragHandle';
import { findDropIndex } from './reordering';

interface ReorderableListProps<Item> {
  items: readonly Item[];
  getKey(item: Item): string;
  /** Names the item in its handle's accessibility label. */
  getLabel(item: Item, index: number): string;
  /** `handle` is the drag handle, to be placed inside the row. */
  renderItem(item: Item, index: number, handle: ReactNode): ReactNode;
  onMove(fromIndex: number, toIndex: number): void;
  gap?: number;
}

interface Drag {
  fromIndex: number;
  toIndex: number;
}

/** A short, non-virtualised list. Dragging a handle moves its row; tapping it offers Move up and Move down. */
export function ReorderableList<Item>({
  items,
  getKey,
  getLabel,
  renderItem,
  onMove,
  gap = spacing.md,
}: ReorderableListProps<Item>) {
  const heightsByKey = useRef(new Map<string, number>());
  const [dragOffset] = useState(() => new Animated.Value(0));
  const [drag, setDrag] = useState<Drag | null>(null);

  const listRowPitches = () =>
    items.map(item => (heightsByKey.current.get(getKey(item)) ?? 0) + gap);

  const handleDrag = (fromIndex: number, offset: number) => {
    dragOffset.setValue(offset);
    const toIndex = findDropIndex(listRowPitches(), fromIndex, offset);
    setDrag(current => (current?.toIndex === toIndex ? current : { fromIndex, toIndex }));
  };

  const handleDrop = (fromIndex: number, offset: number) => {
    const toIndex = findDropIndex(listRowPitches(), fromIndex, offset);
    dragOffset.setValue(0);
    setDrag(null);
    if (toIndex !== fromIndex) {
      onMove(fromIndex, toIndex);
    }
  };

  const getRowOffset = (index: number) => {
    if (!drag) {
      return 0;
    }
    if (index === drag.fromIndex) {
      return dragOffset;
    }
    const draggedPitch = listRowPitches()[drag.fromIndex];
    if (index > drag.fromIndex && index <= drag.toIndex) {
      return -draggedPitch;
    }
    return index < drag.fromIndex && index >= drag.toIndex ? draggedPitch : 0;
  };

  return (
    <View style={{ gap }}>
      {items.map((item, index) => (
        <Animated.View
          key={getKey(item)}
          onLayout={event =>
            heightsByKey.current.set(getKey(item), event.nativeEvent.layout.height)
          }
          style={[
            index === drag?.fromIndex && styles.dragged,
            { transform: [{ translateY: getRowOffset(index) }] },
          ]}
        >
          {renderItem(
            item,
            index,
            <DragHandle
              label={getLabel(item, index)}
              onDrag={offset => handleDrag(index, offset)}
              onDrop={offset => handleDrop(index, offset)}
              onMoveUp={index > 0 ? () => onMove(index, index - 1) : undefined}
              onMoveDown={index < items.length - 1 ? () => onMove(index, index + 1) : undefined}
            />,
          )}
        </Animated.View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dragged: { zIndex: 1, opacity: 0.92 },
});
