import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/Text';
import { channelPalette, palette, radii, spacing, tonePalette } from '../../../theme';

/** A message as KakaoTalk shows it to the customer. */
export function MessagePreview({ text }: { text: string }) {
  const { t } = useTranslation('messages');
  return (
    <View style={styles.chat}>
      <View style={styles.bubble}>
        <Text variant="captionStrong" style={styles.header}>
          {t('editor.bubbleHeader')}
        </Text>
        <Text variant="small" style={styles.text}>
          {text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chat: { padding: spacing.md, borderRadius: radii.md, backgroundColor: tonePalette.info.fill },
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
