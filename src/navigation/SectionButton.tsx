import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../components/Badge';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { palette, radii, sizes, spacing } from '../theme';
import type { SectionName } from './routes';
import { SECTION_ICONS } from './sections';

interface SectionButtonProps {
  name: SectionName;
  variant: 'sidebar' | 'rail' | 'tab';
  isSelected: boolean;
  badgeCount?: number;
  onPress?(name: SectionName): void;
}

export const SectionButton = memo(function SectionButtonContent({
  name,
  variant,
  isSelected,
  badgeCount = 0,
  onPress,
}: SectionButtonProps) {
  const { t } = useTranslation();
  const label = t(`sections.${name}`);
  const color = isSelected ? 'accentText' : 'secondaryText';
  const isRow = variant === 'sidebar';

  return (
    <Touchable
      role="tab"
      aria-label={badgeCount > 0 ? t('sectionWithBadge', { section: label, badgeCount }) : label}
      aria-selected={isSelected}
      onPress={() => onPress?.(name)}
      style={[styles.button, styles[variant], isSelected && variant !== 'tab' && styles.selected]}
    >
      <View>
        <Icon
          name={SECTION_ICONS[name][isSelected ? 'active' : 'inactive']}
          size={isRow ? 22 : 24}
          color={color}
        />
        {!isRow && <Badge count={badgeCount} style={styles.cornerBadge} />}
      </View>
      <Text
        variant={isRow ? 'bodyStrong' : 'captionStrong'}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
        style={isRow && styles.rowLabel}
      >
        {label}
      </Text>
      {isRow && <Badge count={badgeCount} />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.md,
  },
  sidebar: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.md },
  rail: { paddingVertical: 10 },
  tab: { flex: 1 },
  selected: { backgroundColor: palette.accentTint },
  rowLabel: { flex: 1 },
  cornerBadge: { position: 'absolute', top: -6, left: 14 },
});
