import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import { Icon } from '../../../components/Icon';
import { IconCircle } from '../../../components/IconCircle';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { showErrorToast } from '../../../components/Toast';
import { Touchable } from '../../../components/Touchable';
import { useShop } from '../../../store';
import { palette, radii, spacing } from '../../../theme';

/** Stands for the order form link in a bubble, where its chat token would fill several lines. */
export function FormLinkTile({ url }: { url: string }) {
  const { t } = useTranslation('inbox');
  const shop = useShop();
  return (
    <Touchable
      role="link"
      onPress={() => Linking.openURL(url).catch(showErrorToast)}
      style={styles.tile}
    >
      <IconCircle icon="document-text-outline" size={36} />
      <Column fill>
        <Text variant="smallStrong">{t('placeholders.formLink')}</Text>
        <Text variant="caption" color="secondaryText" numberOfLines={1}>
          {shop.name}
        </Text>
      </Column>
      <Icon name="open-outline" size={18} color="secondaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 220,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: palette.card,
  },
});
