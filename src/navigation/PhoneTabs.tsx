import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Animated, StyleSheet } from 'react-native';

import { palette, shadows, spacing } from '../theme';
import { openSection } from './openSection';
import type { SectionName } from './routes';
import { SectionButton } from './SectionButton';
import { isUnderMore } from './sections';
import { useSectionBadges } from './useSectionBadges';

export function PhoneTabs({ state, descriptors, insets }: BottomTabBarProps) {
  const badges = useSectionBadges();
  const names = state.routeNames as SectionName[];
  const currentName = names[state.index];
  const selectedName = isUnderMore(currentName) ? 'More' : currentName;
  const { tabBarStyle } = descriptors[state.routes[state.index].key].options;

  return (
    <Animated.View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.xs) }, tabBarStyle]}
    >
      {names
        .filter(name => !isUnderMore(name))
        .map(name => (
          <SectionButton
            key={name}
            name={name}
            variant="tab"
            isSelected={name === selectedName}
            badgeCount={badges[name]}
            onPress={name === currentName ? undefined : openSection}
          />
        ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingTop: 6, backgroundColor: palette.card, ...shadows.dock },
});
