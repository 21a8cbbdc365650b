import type { TextStyle } from 'react-native';

export const palette = {
  accent: '#E65C00',
  accentFill: '#CC4B00',
  accentText: '#C44800',
  accentTint: '#FFF5F0',
  accentTintStrong: '#FFEFE3',
  accentBorder: '#FFD6C5',
  accentOutline: '#F5B494',
  badge: '#D11A6B',
  page: '#F8F9FA',
  card: '#FFFFFF',
  muted: '#F1F3F5',
  divider: '#EEF0F2',
  border: '#E1E4E8',
  inactive: '#D3D7DC',
  text: '#1E2329',
  secondaryText: '#5E6770',
  placeholder: '#6E7781',
  inverseText: '#FFFFFF',
  danger: '#B42318',
  success: '#17702E',
  warning: '#92400E',
  online: '#1FA345',
  searchMatch: '#FDE68A',
  gradientTile: 'rgba(0, 0, 0, 0.18)',
  backdrop: '#000000',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof palette;

export const gradientColors = [palette.accent, '#DD2476'];

export const tonePalette = {
  neutral: { fill: palette.muted, text: '#4B545C' },
  accent: { fill: palette.accentTint, text: palette.accentText },
  warning: { fill: '#FEF3C7', text: palette.warning },
  info: { fill: '#E0EDFF', text: '#1D4ED8' },
  success: { fill: '#E3F9E5', text: palette.success },
  danger: { fill: '#FDE8E8', text: palette.danger },
} as const;

export type Tone = keyof typeof tonePalette;

export const channelPalette = {
  kakao: { fill: '#FEE500', glyph: '#191919', chat: '#BACEE0' },
  instagram: { fill: '#D6249F', glyph: '#FFFFFF' },
  naver: { fill: '#03A94D', glyph: '#FFFFFF' },
} as const;

export const illustrationPalette = {
  glow: 'rgba(255, 255, 255, 0.14)',
  shade: 'rgba(120, 30, 40, 0.09)',
  porcelain: '#FFFFFF',
  cream: '#FFF8EE',
  sponge: '#FFDDA6',
  caramel: '#E9A65B',
  rose: '#FFB3C7',
  strawberry: '#D9233F',
  mint: '#B5E6CF',
  lavender: '#D3C7F7',
  butter: '#FFE27A',
} as const;

export const typography = {
  display: { fontSize: 40, lineHeight: 50, fontWeight: '700' },
  page: { fontSize: 26, lineHeight: 32, fontWeight: '700' },
  section: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  row: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  smallStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  footnote: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = { sm: 8, md: 12, lg: 16, pill: 20, round: 999 } as const;

export const sizes = { touchTarget: 44, control: 48, formWidth: 720 } as const;

export const shadows = {
  card: { boxShadow: '0 1px 4px rgba(30, 35, 41, 0.08)' },
  dock: { boxShadow: '0 -2px 8px rgba(30, 35, 41, 0.06)' },
  floating: { boxShadow: '0 6px 20px rgba(30, 35, 41, 0.18)' },
} as const;

export const opacity = { pressed: 0.7, disabled: 0.45 } as const;
