import { StyleSheet } from 'react-native';

import { palette, radii, sizes, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  plain: { color: 'text', fill: 'transparent' },
  secondary: { color: 'text', fill: 'muted' },
  primary: { color: 'inverseText', fill: 'accentFill' },
  onGradient: { color: 'accentText', fill: 'card' },
  gradientTile: { color: 'inverseText', fill: 'gradientTile' },
} as const satisfies Record<string, { color: ColorName; fill: ColorName }>;

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** Accessibility label. */
  label: string;
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color,
  style,
  ...props
}: IconButtonProps) {
  const colors = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, { backgroundColor: palette[colors.fill] }, style]}
      {...props}
    >
      <Icon name={icon} color={color ?? colors.color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
});
