import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Logo } from '../components/Logo';
import { Row } from '../components/Stack';
import { Text } from '../components/Text';
import { useLayout } from '../hooks/useLayout';
import { palette, spacing } from '../theme';
import { openSection } from './openSection';
import type { SectionName } from './routes';
import { SectionButton } from './SectionButton';
import { SidebarFooter } from './SidebarFooter';
import { useSectionBadges } from './useSectionBadges';

const SIDEBAR_WIDTH = 208;
const RAIL_WIDTH = 84;

/** The tablet's navigation: a sidebar on wide windows, an icon rail on narrower ones. */
export function Sidebar({ state, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { hasSidebar } = useLayout();
  const badges = useSectionBadges();
  const names = state.routeNames as SectionName[];
  const currentName = names[state.index];

  return (
    <View
      style={[
        styles.sidebar,
        {
          width: hasSidebar ? SIDEBAR_WIDTH : RAIL_WIDTH,
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      <Row justify={hasSidebar ? 'flex-start' : 'center'} style={styles.brand}>
        <Logo />
        {hasSidebar && <Text variant="section">{t('appName')}</Text>}
      </Row>
      <ScrollView
        role="tablist"
        contentContainerStyle={[styles.sections, !hasSidebar && styles.railSections]}
      >
        {names
          .filter(name => name !== 'More')
          .map(name => (
            <SectionButton
              key={name}
              name={name}
              variant={hasSidebar ? 'sidebar' : 'rail'}
              isSelected={name === currentName}
              badgeCount={badges[name]}
              onPress={name === currentName ? undefined : openSection}
            />
          ))}
      </ScrollView>
      <SidebarFooter isCompact={!hasSidebar} />
    </View>
  );
}

const styles = StyleSheet.create({
  sidebar: {
    borderRightWidth: 1,
    borderRightColor: palette.divider,
    backgroundColor: palette.card,
  },
  brand: { gap: 10, padding: spacing.xl, paddingBottom: 22 },
  sections: { gap: 2, paddingHorizontal: spacing.md },
  railSections: { paddingHorizontal: 6 },
});
