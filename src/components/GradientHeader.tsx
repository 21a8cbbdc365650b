import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../services';
import { gradientColors, sizes, spacing } from '../theme';
import { IconButton } from './IconButton';
import { PaneBackContext } from './PaneHeader';
import { Row } from './Stack';
import { Text } from './Text';

interface GradientHeaderProps {
  title: ReactNode;
  /** Buttons at the end of the title row, in the `onGradient` or `gradientTile` variant. */
  actions?: ReactNode;
  onBack?(): void;
  /** Content below the title row, such as a search field. */
  children?: ReactNode;
}

export function GradientHeader({ title, actions, onBack, children }: GradientHeaderProps) {
  const { t } = useTranslation();
  const { Gradient } = useServices();
  const insets = useSafeAreaInsets();
  const closePane = useContext(PaneBackContext);
  const goBack = onBack ?? closePane;

  return (
    <Gradient colors={gradientColors} style={[styles.header, { paddingTop: insets.top + 18 }]}>
      <Row style={styles.titleRow}>
        {goBack && (
          <IconButton icon="arrow-back" label={t('back')} variant="gradientTile" onPress={goBack} />
        )}
        <Row fill>
          {typeof title === 'string' ? (
            <Text
              role="heading"
              variant="page"
              color="inverseText"
              numberOfLines={1}
              style={styles.title}
            >
              {title}
            </Text>
          ) : (
            title
          )}
        </Row>
        {actions}
      </Row>
      {children}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  titleRow: { minHeight: sizes.touchTarget },
  title: { flexShrink: 1 },
});
