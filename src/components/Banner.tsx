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
  /** Makes a taller note, with the action below the message. */
  title?: string;
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress(): void };
  /** Rounds the corners, for a note inside padded content. */
  isInset?: boolean;
}

export function Banner({ title, message, tone = 'neutral', icon, action, isInset }: BannerProps) {
  const { fill, text: color } = tonePalette[tone];
  const content = (
    <>
      <Text
        role={tone === 'danger' ? 'alert' : undefined}
        aria-live="polite"
        variant="small"
        style={[title ? styles.noteMessage : styles.message, { color }]}
      >
        {message}
      </Text>
      {action && (
        <Touchable
          onPress={action.onPress}
          style={[styles.action, Boolean(title) && styles.noteAction]}
        >
          <Text variant="smallStrong" style={[{ color }, Boolean(title) && styles.noteLink]}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </>
  );

  return (
    <View
      style={[
        styles.banner,
        isInset && styles.inset,
        Boolean(title) && styles.note,
        { backgroundColor: fill },
      ]}
    >
      <Icon name={icon ?? TONE_ICONS[tone]} size={18} style={{ color }} />
      {title ? (
        <View style={styles.noteTexts}>
          <Text variant="smallStrong" style={{ color }}>
            {title}
          </Text>
          {content}
        </View>
      ) : (
        content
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
  note: { alignItems: 'flex-start', paddingTop: spacing.md },
  noteTexts: { flex: 1, alignItems: 'flex-start' },
  noteMessage: { paddingTop: 2, paddingBottom: spacing.md },
  noteAction: { marginTop: -spacing.md },
  noteLink: { textDecorationLine: 'underline' },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
