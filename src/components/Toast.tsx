import { createRef, useLayoutEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import FlashMessage, {
  hideMessage,
  showMessage,
  type MessageOptions,
} from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../hooks/useLayout';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { getErrorMessage } from '../i18n';
import { palette, radii, shadows, spacing, type Tone } from '../theme';
import { TONE_ICONS } from './Banner';
import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;

export interface Toast {
  message: string;
  description?: string;
  tone?: Tone;
  icon?: IconName;
  onPress?(): void;
}

type ToastMessage = MessageOptions & { toast: Toast };

const modalHostRef = createRef<FlashMessage>();
const hideModalToast = () => modalHostRef.current?.hideMessage();

export function showToast(toast: Toast): void {
  const needsAttention = toast.onPress || toast.description || toast.tone === 'danger';
  const message: ToastMessage = {
    message: toast.message,
    duration: needsAttention ? LONG_DURATION_MS : SHORT_DURATION_MS,
    toast,
  };
  // A failure leaves its dialog open, which would cover the app's host. A success usually closes it.
  const isFailure = toast.tone === 'danger' || toast.tone === 'warning';
  if (isFailure && modalHostRef.current) {
    modalHostRef.current.showMessage(message);
  } else {
    showMessage(message);
  }
  AccessibilityInfo.announceForAccessibility(toast.message);
}

/** Reports a failed request. */
export function showErrorToast(error: unknown): void {
  showToast({ message: getErrorMessage(error), tone: 'danger' });
}

function ToastCard({ message: { toast } }: { message: ToastMessage }) {
  const insets = useSafeAreaInsets();
  const { isPhone } = useLayout();
  const { message, description, tone = 'success', icon, onPress } = toast;

  const handlePress = () => {
    hideMessage();
    hideModalToast();
    onPress?.();
  };

  return (
    <View style={[styles.container, { paddingTop: insets.top + spacing.md }]}>
      <Touchable
        role={onPress ? 'button' : 'alert'}
        onPress={handlePress}
        style={[styles.card, isPhone && styles.fullWidth]}
      >
        <IconCircle icon={icon ?? TONE_ICONS[tone]} size={36} tone={tone} />
        <Column style={styles.texts}>
          <Text variant="bodyStrong">{message}</Text>
          {description ? (
            <Text variant="small" color="secondaryText" numberOfLines={3}>
              {description}
            </Text>
          ) : null}
        </Column>
        {onPress && <Icon name="chevron-forward" size={18} color="secondaryText" />}
      </Touchable>
    </View>
  );
}

export function ToastHost() {
  const isMotionReduced = useReducedMotion();
  // An opening animation that outlasts FlashMessage would start an auto-hide timer that nothing clears.
  useLayoutEffect(() => hideMessage, []);
  return <FlashMessage position="top" animated={!isMotionReduced} MessageComponent={ToastCard} />;
}

/** Shows failures above the top-most modal. At most one may be mounted. */
export function ModalToastHost() {
  const isMotionReduced = useReducedMotion();
  useLayoutEffect(() => hideModalToast, []);
  return (
    <FlashMessage
      ref={modalHostRef}
      canRegisterAsDefault={false}
      position="top"
      animated={!isMotionReduced}
      MessageComponent={ToastCard}
    />
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingHorizontal: spacing.lg, pointerEvents: 'box-none' },
  card: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: spacing.xl,
    borderRadius: radii.lg,
    backgroundColor: palette.card,
    ...shadows.floating,
  },
  fullWidth: { width: '100%' },
  texts: { flexGrow: 1, flexShrink: 1, maxWidth: 400 },
});
