import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, tonePalette, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  accent: 'information-circle-outline',
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress(): void };
  /** Rounds the corners, for a note inside padded content. */
  isInset?: boolean;
}

export function Banner({ message, tone = 'neutral', icon, action, isInset }: BannerProps) {
  const { fill, text: color } = tonePalette[tone];
  return (
    <View style={[styles.banner, isInset && styles.inset, { backgroundColor: fill }]}>
      <Icon name={icon ?? TONE_ICONS[tone]} size={18} style={{ color }} />
      <Text
        role={tone === 'danger' ? 'alert' : undefined}
        aria-live="polite"
        variant="small"
        style={[styles.message, { color }]}
      >
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="smallStrong" style={{ color }}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  inset: { paddingHorizontal: spacing.md, paddingVertical: 2, borderRadius: radii.md },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
