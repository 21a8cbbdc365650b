import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../../components/IconButton';
import { Logo } from '../../../components/Logo';
import { ScrollPane } from '../../../components/ScrollPane';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useLayout } from '../../../hooks/useLayout';
import { palette, spacing } from '../../../theme';
import { BrandPanel } from './BrandPanel';

interface AuthFrameProps {
  title: string;
  message: string;
  onBack?(): void;
  children: ReactNode;
}

/** The layout of the signed-out screens: the form, beside the brand panel on a wide window. */
export function AuthFrame({ title, message, onBack, children }: AuthFrameProps) {
  const { t } = useTranslation();
  const { hasSidebar } = useLayout();
  const insets = useSafeAreaInsets();

  return (
    <View style={styles.screen}>
      {hasSidebar && <BrandPanel />}
      <View style={[styles.formPane, { paddingTop: insets.top }]}>
        {onBack && (
          <IconButton
            icon="arrow-back"
            label={t('back')}
            onPress={onBack}
            style={styles.backButton}
          />
        )}
        <ScrollPane contentContainerStyle={styles.form}>
          <Row gap="md">
            <Logo size={48} />
            <Text variant="page">{t('appName')}</Text>
          </Row>
          <Column gap="xs" style={styles.heading}>
            <Text role="heading" variant="section">
              {title}
            </Text>
            <Text color="secondaryText">{message}</Text>
          </Column>
          {children}
        </ScrollPane>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row', backgroundColor: palette.card },
  formPane: { flex: 1 },
  backButton: { margin: spacing.sm },
  form: {
    maxWidth: 440,
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xxl,
  },
  heading: { marginTop: spacing.sm },
});
