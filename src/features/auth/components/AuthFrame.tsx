import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GradientHeader } from '../../../components/GradientHeader';
import { Icon } from '../../../components/Icon';
import { InputScrollView } from '../../../components/InputScrollView';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useLayout } from '../../../hooks/useLayout';
import { useServices } from '../../../services';
import { gradientColors, palette, radii, shadows, spacing } from '../../../theme';
import { BrandPanel, PANEL_WIDTH } from './BrandPanel';

interface AuthFrameProps {
  title: string;
  message: string;
  onBack?(): void;
  children: ReactNode;
}

/** The layout of the signed-out screens: the form is a bottom sheet on a phone, otherwise a card. */
export function AuthFrame({ title, message, onBack, children }: AuthFrameProps) {
  const { t } = useTranslation();
  const { Gradient } = useServices();
  const { isPhone, hasSidebar } = useLayout();
  const insets = useSafeAreaInsets();
  const bottomPadding = { paddingBottom: insets.bottom + spacing.xxl };

  const wordmark = (
    <>
      <Icon name="ice-cream" size={26} color="inverseText" />
      <Text variant="section" color="inverseText">
        {t('appName')}
      </Text>
    </>
  );

  return (
    <Gradient colors={gradientColors} style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <GradientHeader title={wordmark} onBack={onBack} />
      <InputScrollView
        bounces={false}
        contentContainerStyle={[
          styles.content,
          !isPhone && [styles.centered, bottomPadding],
          hasSidebar && styles.sideBySide,
        ]}
      >
        <BrandPanel />
        <Column gap="lg" style={isPhone ? [styles.sheet, bottomPadding] : styles.card}>
          <Column gap="xs">
            <Text role="heading" variant={isPhone ? 'section' : 'page'}>
              {title}
            </Text>
            <Text color="secondaryText">{message}</Text>
          </Column>
          {children}
        </Column>
      </InputScrollView>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  sideBySide: { flexDirection: 'row', justifyContent: 'space-evenly' },
  sheet: {
    flexGrow: 1,
    padding: spacing.xxl,
    borderTopLeftRadius: radii.pill,
    borderTopRightRadius: radii.pill,
    backgroundColor: palette.card,
  },
  card: {
    width: PANEL_WIDTH,
    padding: spacing.xxxl,
    borderRadius: radii.pill,
    backgroundColor: palette.card,
    ...shadows.floating,
  },
});
