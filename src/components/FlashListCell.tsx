import { useFlashListContext } from '@shopify/flash-list';
import type { Ref } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

interface FlashListCellProps extends ViewProps {
  ref?: Ref<View>;
  index: number;
}

/**
 * The `CellRendererComponent` of every FlashList. A layout event can arrive after `data` has shrunk
 * below `index`, and FlashList 2.3 throws on it: https://github.com/Shopify/flash-list/issues/2291
 */
export function FlashListCell({ index, onLayout, ...props }: FlashListCellProps) {
  const listContext = useFlashListContext();

  const handleLayout = (event: LayoutChangeEvent) => {
    if (listContext?.getRef()?.getLayout(index)) {
      onLayout?.(event);
    }
  };

  return <View {...props} onLayout={handleLayout} />;
}
