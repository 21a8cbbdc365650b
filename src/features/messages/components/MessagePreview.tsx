import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useShop } from '../../../store';
import { channelPalette, palette, radii, spacing } from '../../../theme';

/** A message as KakaoTalk shows it to the customer. */
export function MessagePreview({ text }: { text: string }) {
  const { t } = useTranslation('messages');
  const shop = useShop();
  return (
    <Column gap="sm" style={styles.chat}>
      <Row>
        <Avatar name={shop.name} imagePath={shop.thumbnailUrl} size={32} />
        <Text variant="label" numberOfLines={1} style={styles.sender}>
          {shop.name}
        </Text>
      </Row>
      <View style={styles.bubble}>
        <Text variant="captionStrong" style={styles.header}>
          {t('editor.bubbleHeader')}
        </Text>
        <Text variant="small" style={styles.text}>
          {text}
        </Text>
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  chat: { padding: spacing.md, borderRadius: radii.md, backgroundColor: channelPalette.kakao.chat },
  sender: { flex: 1 },
  bubble: {
    maxWidth: 380,
    overflow: 'hidden',
    borderRadius: radii.lg,
    borderTopLeftRadius: spacing.xs,
    backgroundColor: palette.card,
  },
  header: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: channelPalette.kakao.fill,
  },
  text: { padding: spacing.md },
});
