import type { ComponentProps } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { palette, sizes, spacing } from '../theme';
import { InputScrollView } from './InputScrollView';

interface ScrollPaneProps extends ComponentProps<typeof InputScrollView> {
  /** Enables pull to refresh. */
  onRefresh?(): void;
  isRefreshing?: boolean;
}

/** The padded, scrolling body of a pane or form.  */
export function ScrollPane({
  onRefresh,
  isRefreshing = false,
  contentContainerStyle,
  ...props
}: ScrollPaneProps) {
  const insets = useSafeAreaInsets();
  return (
    <InputScrollView
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={onRefresh}
            tintColor={palette.accent}
            colors={[palette.accent]}
          />
        )
      }
      contentContainerStyle={[
        styles.content,
        { paddingBottom: insets.bottom + spacing.xxl },
        contentContainerStyle,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: sizes.formWidth,
    alignSelf: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
});
