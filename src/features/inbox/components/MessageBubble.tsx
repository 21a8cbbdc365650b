import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../../../components/Icon';
import { RemoteImage } from '../../../components/RemoteImage';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { getSeoulTime } from '../../../domain/seoulTime';
import { palette, radii, shadows, spacing, tonePalette } from '../../../theme';
import type { ThreadMessage } from '../thread';
import { FailedReplyActions } from './FailedReplyActions';
import { FormLinkTile } from './FormLinkTile';
import { LinkedText } from './LinkedText';

const IMAGE_SIZE = 160;

interface MessageBubbleProps {
  message: ThreadMessage;
  isLastOfGroup: boolean;
  /** The conversation's order form link. */
  formLink: string;
  /** The search query to highlight. */
  query: string;
  onOpenImage(url: string): void;
}

export const MessageBubble = memo(function MessageBubbleContent({
  message,
  isLastOfGroup,
  formLink,
  query,
  onOpenImage,
}: MessageBubbleProps) {
  const { t } = useTranslation(['inbox', 'common']);
  const { imageUrl, deliveryStatus } = message;
  const endsWithFormLink = message.text.endsWith(`\n${formLink}`);
  const text = endsWithFormLink ? message.text.slice(0, -formLink.length).trimEnd() : message.text;
  const isOutbound = message.direction === 'out';
  const isFailed = deliveryStatus === 'failed';
  const isFilled = isOutbound && !isFailed;
  const bubbleStyle = [styles.bubble, isOutbound ? styles.outboundCorner : styles.inboundCorner];
  const status = t(deliveryStatus === 'pending' ? 'common:pending' : 'message.sent');

  return (
    <Column
      gap="xs"
      align={isOutbound ? 'flex-end' : 'flex-start'}
      style={isLastOfGroup || isFailed ? styles.lastOfGroup : styles.insideGroup}
    >
      {imageUrl && (
        <Touchable
          aria-label={t('message.openPhoto')}
          onPress={() => onOpenImage(imageUrl)}
          style={[bubbleStyle, styles.imageFrame]}
        >
          <RemoteImage
            path={message.thumbnailUrl}
            size={IMAGE_SIZE}
            placeholderIcon="image-outline"
            style={styles.image}
          />
        </Touchable>
      )}
      {text !== '' && (
        <View style={[bubbleStyle, isFilled && styles.filled, isFailed && styles.failed]}>
          <LinkedText text={text} query={query} color={isFilled ? 'inverseText' : 'text'} />
          {endsWithFormLink && <FormLinkTile url={formLink} />}
        </View>
      )}
      {message.hasUnsupportedContent && <Notice icon="attach" text={t('message.unsupported')} />}
      {message.isDeleted && <Notice icon="ban-outline" text={t('message.deleted')} />}
      {isFailed && <FailedReplyActions message={message} />}
      {isLastOfGroup && !isFailed && (
        <Row gap="xs">
          {deliveryStatus === 'pending' && (
            <Icon name="time-outline" size={14} color="secondaryText" />
          )}
          <Text variant="caption" color="secondaryText">
            {getSeoulTime(message.sentAt) + (isOutbound ? ` · ${status}` : '')}
          </Text>
        </Row>
      )}
    </Column>
  );
});

function Notice({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row style={styles.notice}>
      <Icon name={icon} size={18} color="secondaryText" />
      <Text variant="small" color="secondaryText" style={styles.noticeText}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  insideGroup: { marginBottom: spacing.xs },
  lastOfGroup: { marginBottom: spacing.md },
  bubble: {
    gap: spacing.sm,
    maxWidth: '80%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.lg,
    backgroundColor: palette.card,
    ...shadows.card,
  },
  inboundCorner: { borderBottomLeftRadius: spacing.xs },
  outboundCorner: { borderBottomRightRadius: spacing.xs },
  filled: { backgroundColor: palette.accentFill },
  failed: { borderWidth: 1, borderColor: palette.danger, backgroundColor: tonePalette.danger.fill },
  imageFrame: { paddingHorizontal: spacing.xs, paddingVertical: spacing.xs },
  image: { borderRadius: radii.md },
  notice: {
    maxWidth: '80%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.inactive,
  },
  noticeText: { flexShrink: 1 },
});
