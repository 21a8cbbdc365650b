import { StyleSheet, View } from 'react-native';

import { radii, spacing, tonePalette, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A read-only status label. `Pill` is the pressable counterpart. */
export function Chip({ label, tone = 'neutral', icon }: ChipProps) {
  const { fill, text } = tonePalette[tone];
  return (
    <View style={[styles.chip, { backgroundColor: fill }]}>
      {icon && <Icon name={icon} size={14} style={{ color: text }} />}
      <Text variant="captionStrong" numberOfLines={1} style={{ color: text }}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radii.round,
  },
});
