import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Conversation, MenuItem, Message, Order, OrderDraft } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { formatSeoulDate } from '../../../domain/dateFormat';
import type { Language } from '../../../domain/language';
import { formatWon } from '../../../domain/money';
import { formatPhone } from '../../../domain/phone';
import { useLayout } from '../../../hooks/useLayout';
import { useLanguage } from '../../../i18n';
import { selectMenuItems, useAppSelector } from '../../../store';
import { palette, radii, spacing } from '../../../theme';
import { useOpenOrderEditor } from '../../inbox/hooks/useOpenOrderEditor';
import { buildPrefilledValues } from '../../orders/orderValues';
import { priceOrder } from '../../orders/pricedLines';
import { buildDraftPrefill } from '../draftPrefill';
import { useConversationDraft } from '../hooks/useConversationDraft';

/** Returns the pickup, items and total as lines, or the customer if the draft has none. */
function summarizeDraft(draft: OrderDraft, menuItems: MenuItem[], language: Language): string[] {
  const { lines, total } = priceOrder(buildPrefilledValues(draft, []), menuItems);
  const joinParts = (parts: unknown[]) => parts.filter(Boolean).join(' · ');
  const pickup = joinParts([
    draft.pickupDate && formatSeoulDate(draft.pickupDate, 'short', language),
    draft.pickupTime,
  ]);
  const items = joinParts(lines.map(line => [line.name, ...line.choiceNames].join(', ')));
  const price = total > 0 ? formatWon(total, language) : '';
  const customer = joinParts([
    draft.customerName,
    draft.phone && formatPhone(draft.phone),
    draft.lettering,
  ]);
  return pickup || items ? [pickup, items, price].filter(Boolean) : [customer];
}

interface DraftCardProps {
  conversation: Conversation;
  messages: Message[];
  /** The customer's orders. Messages sent before the newest one are not read again. */
  orders: Order[];
}

export function DraftCard({ conversation, messages, orders }: DraftCardProps) {
  const { t } = useTranslation('drafts');
  const language = useLanguage();
  const { hasSidebar } = useLayout();
  const menuItems = useAppSelector(selectMenuItems);
  const openOrderEditor = useOpenOrderEditor(conversation);
  const result = useConversationDraft(messages, orders);
  if (!result) {
    return null;
  }

  return (
    <Row gap="md" style={styles.card}>
      {hasSidebar && <Icon name="sparkles" size={24} color="accentText" />}
      <Column fill>
        <Text variant="smallStrong">{t('found')}</Text>
        <Text variant="footnote" color="secondaryText" numberOfLines={4}>
          {summarizeDraft(result.draft, menuItems, language).join(hasSidebar ? ' · ' : '\n')}
        </Text>
      </Column>
      <Button
        isCompact
        label={t('review')}
        onPress={() => openOrderEditor(buildDraftPrefill(result.draft, result.sourceText))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    marginTop: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: palette.accentBorder,
    borderRadius: radii.md,
    backgroundColor: palette.card,
  },
});
