import { StyleSheet } from 'react-native';

import { palette, radii, spacing } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface WeekdayToggleProps {
  name: string;
  shortName: string;
  isOpen: boolean;
  onPress(): void;
}

export function WeekdayToggle({ name, shortName, isOpen, onPress }: WeekdayToggleProps) {
  return (
    <Touchable
      role="checkbox"
      aria-label={name}
      aria-checked={isOpen}
      hitSlop={spacing.xs / 2}
      onPress={onPress}
      style={[styles.tile, isOpen && styles.open]}
    >
      <Text
        variant="label"
        color={isOpen ? 'accentText' : 'secondaryText'}
        maxFontSizeMultiplier={1.2}
      >
        {shortName}
      </Text>
      <Icon
        name={isOpen ? 'checkmark-circle' : 'moon-outline'}
        size={18}
        color={isOpen ? 'accent' : 'secondaryText'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: palette.muted,
    borderRadius: radii.md,
    backgroundColor: palette.muted,
  },
  open: { borderColor: palette.accentBorder, backgroundColor: palette.accentTint },
});
