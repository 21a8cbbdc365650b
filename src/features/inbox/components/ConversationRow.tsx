import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';

import type { ConversationMatch, Message } from '../../../api/generated';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { getSeoulDate, getSeoulTime, type SeoulDate } from '../../../domain/seoulTime';
import { useFormatDay } from '../../../hooks/useFormatDay';
import {
  selectCustomerById,
  selectReplyDraft,
  selectReplyEntries,
  useAppSelector,
} from '../../../store';
import { palette, spacing } from '../../../theme';
import { getExcerpt } from '../excerpt';
import { listThreadMessages } from '../thread';
import { HighlightedText } from './HighlightedText';

interface ConversationRowProps extends ConversationMatch {
  searchText: string;
  today: SeoulDate;
  isSelected: boolean;
  /** `query` is the search text if a message matched it. */
  onSelect(conversationId: string, query?: string): void;
}

export const ConversationRow = memo(function ConversationRowContent({
  conversation,
  matchedText,
  searchText,
  today,
  isSelected,
  onSelect,
}: ConversationRowProps) {
  const { t } = useTranslation(['inbox', 'common']);
  const formatDay = useFormatDay(today);
  const { id, channel, unread, lastMessageAt } = conversation;
  const customer = useAppSelector(state => selectCustomerById(state, conversation.customerId));
  const entries = useAppSelector(state => selectReplyEntries(state, id), shallowEqual);
  const draft = useAppSelector(state =>
    isSelected || unread > 0 ? '' : selectReplyDraft(state, id).trim(),
  );

  const describeMessage = (message: Message) => {
    const attachment = t(message.imageUrl ? 'common:photo.label' : 'message.attachment');
    const text = message.isDeleted ? t('message.deleted') : message.text || attachment;
    return message.direction === 'out' ? t('list.ownMessage', { text }) : text;
  };

  const name = customer?.name ?? conversation.customerName;
  const lastMessage = listThreadMessages(conversation.recentMessages, entries).pop();
  const status = lastMessage?.deliveryStatus;
  const isDraftShown = draft !== '' && matchedText === null;
  const preview = matchedText
    ? getExcerpt(matchedText, searchText)
    : draft || (lastMessage ? describeMessage(lastMessage) : '');
  const date = getSeoulDate(lastMessageAt);
  const time = date >= today ? getSeoulTime(lastMessageAt) : formatDay(date, 'monthDay');
  const labelParts = [
    name,
    t(`common:channel.${channel}`),
    unread > 0 && t('list.unreadCount', { unread }),
    status === 'failed' && t('message.failed'),
    isDraftShown && t('list.draft'),
    preview,
    time,
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      onPress={() => onSelect(id, matchedText === null ? undefined : searchText)}
      style={[styles.row, isSelected && styles.selected]}
    >
      <Avatar name={name} channel={channel} />
      <Column fill gap="xs">
        <Row>
          <Text variant="row" numberOfLines={1} style={styles.fill}>
            <HighlightedText text={name} query={searchText} />
          </Text>
          <Text variant="caption" color="secondaryText">
            {time}
          </Text>
        </Row>
        <Row gap="xs">
          {status === 'failed' && <Icon name="alert-circle" size={16} color="danger" />}
          {status === 'pending' && <Icon name="time-outline" size={16} color="secondaryText" />}
          {isDraftShown && (
            <Text variant="smallStrong" color="accentText">
              {t('list.draft')}
            </Text>
          )}
          <Text
            variant={unread > 0 ? 'smallStrong' : 'small'}
            color={unread > 0 ? 'text' : 'secondaryText'}
            numberOfLines={1}
            style={styles.fill}
          >
            <HighlightedText
              text={preview.replace(/\s*\n\s*/g, ' / ')}
              query={matchedText === null ? '' : searchText}
            />
          </Text>
          <Badge count={unread} />
        </Row>
      </Column>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    minHeight: 72,
  },
  selected: { backgroundColor: palette.accentTint },
  fill: { flex: 1 },
});
