import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { palette, typography, type ColorName, type TextVariant } from '../theme';

export const MAX_FONT_SCALE = 1.6;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      lineBreakStrategyIOS="hangul-word"
      style={[typography[variant], { color: palette[color], textAlign: align }, style]}
      {...props}
    />
  );
}
