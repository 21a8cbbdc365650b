import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../../hooks/useLayout';
import { palette, radii, spacing } from '../../theme';
import { IconButton } from '../IconButton';
import { InputScrollView } from '../InputScrollView';
import { Row } from '../Stack';
import { Text } from '../Text';

/** `alert` is a small centred box. `sheet` rises from the bottom on a phone and is centred on a tablet. */
export type DialogVariant = 'alert' | 'sheet';

export function useDialogPlacement(variant: DialogVariant) {
  const { isPhone } = useLayout();
  return variant === 'sheet' && isPhone ? 'bottom' : 'center';
}

interface DialogFrameProps {
  variant: DialogVariant;
  title: string;
  message?: string;
  footer?: ReactNode;
  onClose(): void;
  children?: ReactNode;
}

export function DialogFrame({
  variant,
  title,
  message,
  footer,
  onClose,
  children,
}: DialogFrameProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isAtBottom = useDialogPlacement(variant) === 'bottom';
  const hasSheetFooter = variant === 'sheet' && Boolean(footer);
  const edgeSpacing = isAtBottom
    ? { marginTop: insets.top + spacing.xxl, paddingBottom: Math.max(insets.bottom, spacing.lg) }
    : { marginTop: insets.top + spacing.xxl, marginBottom: insets.bottom + spacing.xxl };

  return (
    <View style={[styles.frame, isAtBottom ? styles.bottom : styles[variant], edgeSpacing]}>
      <Row style={styles.inset}>
        <Text role="heading" variant="section" style={styles.title}>
          {title}
        </Text>
        {variant === 'sheet' && (
          <IconButton
            icon="close"
            label={t('close')}
            color="secondaryText"
            onPress={onClose}
            style={styles.closeButton}
          />
        )}
      </Row>
      <InputScrollView
        style={styles.body}
        contentContainerStyle={[
          styles.inset,
          styles.content,
          hasSheetFooter && styles.sheetContent,
        ]}
      >
        {message ? <Text color="secondaryText">{message}</Text> : null}
        {children}
      </InputScrollView>
      {footer ? (
        <Row
          align="stretch"
          style={[styles.inset, styles.footer, hasSheetFooter && styles.sheetFooter]}
        >
          {footer}
        </Row>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexShrink: 1,
    gap: spacing.sm,
    paddingVertical: spacing.xl,
    borderRadius: radii.pill,
    backgroundColor: palette.card,
  },
  alert: { width: '88%', maxWidth: 400 },
  sheet: { width: '88%', maxWidth: 520 },
  bottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  inset: { paddingHorizontal: spacing.xl },
  title: { flex: 1 },
  closeButton: { margin: -spacing.sm },
  body: { flexGrow: 0 },
  content: { gap: spacing.md, paddingVertical: spacing.xs },
  footer: { paddingTop: spacing.sm },
  // Marks the edge that long content scrolls under.
  sheetFooter: {
    marginTop: -spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: palette.divider,
  },
  sheetContent: { paddingBottom: spacing.lg },
});
