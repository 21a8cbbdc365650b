import { ActivityIndicator, StyleSheet, type ViewStyle } from 'react-native';

import { palette, radii, sizes, spacing, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { color: 'inverseText', style: { backgroundColor: palette.accentFill } },
  secondary: { color: 'text', style: { backgroundColor: palette.muted } },
  tinted: {
    color: 'accentText',
    style: {
      borderWidth: 1,
      borderColor: palette.accentBorder,
      backgroundColor: palette.accentTint,
    },
  },
  danger: { color: 'inverseText', style: { backgroundColor: palette.danger } },
  link: { color: 'accentText', style: { paddingHorizontal: 0 } },
  dangerLink: { color: 'danger', style: { paddingHorizontal: 0 } },
  dashed: {
    color: 'accentText',
    style: { borderWidth: 1, borderStyle: 'dashed', borderColor: palette.accentOutline },
  },
  onGradient: { color: 'accentText', style: { backgroundColor: palette.card } },
  gradientTile: { color: 'inverseText', style: { backgroundColor: palette.gradientTile } },
} as const satisfies Record<string, { color: ColorName; style: ViewStyle }>;

export type ButtonVariant = keyof typeof VARIANTS;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  /** 44 high instead of 48, for headers and rows. */
  isCompact?: boolean;
  isLoading?: boolean;
  /** Takes the remaining width of a row. */
  fill?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isCompact,
  isLoading,
  fill,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const { color, style: variantStyle } = VARIANTS[variant];
  const isLink = variant === 'link' || variant === 'dangerLink';

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        variantStyle,
        (isCompact || isLink) && styles.compact,
        fill && styles.fill,
        isLoading && styles.loading,
        style,
      ]}
      {...props}
    >
      {isLoading ? (
        <ActivityIndicator size="small" color={palette[color]} />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <Text
        variant={isLink ? 'smallStrong' : 'bodyStrong'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
  compact: { minHeight: sizes.touchTarget },
  fill: { flex: 1, paddingHorizontal: spacing.sm },
  loading: { opacity: 1 },
  label: { flexShrink: 1 },
});
