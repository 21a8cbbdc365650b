import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../components/Avatar';
import { Column, Row } from '../components/Stack';
import { Text } from '../components/Text';
import { ConnectionIndicator } from '../features/sync/components/ConnectionIndicator';
import { selectShop, useAppSelector } from '../store';
import { spacing } from '../theme';

/** The signed-in shop. `isCompact` fits it into the icon rail. */
export const SidebarFooter = memo(function SidebarFooterContent({
  isCompact,
}: {
  isCompact: boolean;
}) {
  const shop = useAppSelector(selectShop);
  if (!shop) {
    return null;
  }

  return (
    <Row justify="center" style={styles.footer}>
      <Avatar name={shop.name} imagePath={shop.thumbnailUrl} size={36} />
      {isCompact ? (
        <View style={styles.railIndicator}>
          <ConnectionIndicator isCompact />
        </View>
      ) : (
        <Column fill>
          <Text variant="smallStrong" numberOfLines={1}>
            {shop.name}
          </Text>
          <ConnectionIndicator />
        </Column>
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  footer: { gap: 10, padding: spacing.xl },
  railIndicator: { position: 'absolute', bottom: spacing.sm },
});
