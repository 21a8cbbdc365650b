import { createContext, useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { palette, sizes, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

/** Leaves the enclosing pane. Defined only while that pane covers the list that opened it. */
export const PaneBackContext = createContext<(() => void) | undefined>(undefined);

interface PaneHeaderProps {
  title: ReactNode;
  subtitle?: string;
  actions?: ReactNode;
  /** Defaults to closing the enclosing `SplitView` pane when it covers the list. */
  onBack?(): void;
  /** Renders nothing while the pane is beside its list. */
  isHiddenInSplit?: boolean;
}

export function PaneHeader({ title, subtitle, actions, onBack, isHiddenInSplit }: PaneHeaderProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const closePane = useContext(PaneBackContext);
  const goBack = onBack ?? closePane;

  if (isHiddenInSplit && !goBack) {
    return null;
  }

  const align = goBack && !actions ? 'center' : 'left';
  const paddingTop = insets.top + (goBack ? spacing.sm : spacing.lg);

  return (
    <Row style={[styles.header, goBack && styles.pushed, { paddingTop }]}>
      {goBack && <IconButton icon="arrow-back" label={t('back')} onPress={goBack} />}
      <Column fill justify="center" style={[styles.titles, align === 'center' && styles.centered]}>
        {typeof title === 'string' ? (
          <Text role="heading" variant={goBack ? 'row' : 'section'} align={align} numberOfLines={1}>
            {title}
          </Text>
        ) : (
          title
        )}
        {subtitle ? (
          <Text variant="footnote" color="secondaryText" align={align} numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
    backgroundColor: palette.card,
  },
  pushed: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  titles: { minHeight: sizes.touchTarget },
  centered: { marginRight: sizes.touchTarget + spacing.sm },
});
