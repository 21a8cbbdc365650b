import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useUpdateMenuItemMutation, type MenuItem } from '../../../api/generated';
import { Card } from '../../../components/Card';
import { RemoteImage } from '../../../components/RemoteImage';
import { Column } from '../../../components/Stack';
import { Switch } from '../../../components/Switch';
import { Text } from '../../../components/Text';
import { showErrorToast } from '../../../components/Toast';
import { Touchable } from '../../../components/Touchable';
import { formatWon } from '../../../domain/money';
import { useLanguage } from '../../../i18n';
import { useToday } from '../../../store';
import { opacity, spacing } from '../../../theme';

interface MenuItemCardProps {
  item: MenuItem;
  handle: ReactNode;
  isSelected: boolean;
  onPress(): void;
}

export function MenuItemCard({ item, handle, isSelected, onPress }: MenuItemCardProps) {
  const { t } = useTranslation('menu');
  const language = useLanguage();
  const today = useToday();
  const [updateMenuItem, { isLoading, originalArgs }] = useUpdateMenuItemMutation();
  const isActive = isLoading ? Boolean(originalArgs?.menuItemChanges.active) : item.active;

  const setActive = (active: boolean) =>
    updateMenuItem({ menuItemId: item.id, menuItemChanges: { active } })
      .unwrap()
      .catch(showErrorToast);

  const getSummary = () => {
    if (!isActive) {
      return t('hidden');
    }
    if (item.seasonEnd && item.seasonEnd < today) {
      return t('seasonEnded');
    }
    return item.optionGroups.map(group => group.name).join(', ') || t('noOptions');
  };

  return (
    <Card isSelected={isSelected} style={styles.card}>
      {handle}
      <Touchable aria-selected={isSelected} onPress={onPress} style={styles.content}>
        <RemoteImage path={item.thumbnailUrl} size={72} style={!isActive && styles.inactive} />
        <Column fill style={styles.texts}>
          <Text variant="row" numberOfLines={3}>
            {item.name}
          </Text>
          <Text variant="smallStrong">{formatWon(item.basePrice, language)}</Text>
          <Text variant="footnote" color="secondaryText" numberOfLines={1}>
            {getSummary()}
          </Text>
        </Column>
      </Touchable>
      <Switch label={t('showOnForm', { name: item.name })} value={isActive} onChange={setActive} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.md,
    paddingLeft: spacing.xs,
  },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { paddingRight: spacing.xs },
  inactive: { opacity: opacity.disabled },
});
