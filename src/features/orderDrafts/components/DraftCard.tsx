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

function summarizeDraft(draft: OrderDraft, menuItems: MenuItem[], language: Language): string {
  const { lines, total } = priceOrder(buildPrefilledValues(draft, []), menuItems);
  const orderParts = [
    draft.pickupDate && formatSeoulDate(draft.pickupDate, 'short', language),
    draft.pickupTime,
    ...lines.map(line => [line.name, ...line.choiceNames].join(', ')),
    total > 0 && formatWon(total, language),
  ].filter(Boolean);
  const otherParts = [draft.customerName, draft.phone && formatPhone(draft.phone), draft.lettering];
  return (orderParts.length > 0 ? orderParts : otherParts.filter(Boolean)).join(' · ');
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
  const { isSplit } = useLayout();
  const menuItems = useAppSelector(selectMenuItems);
  const openOrderEditor = useOpenOrderEditor(conversation);
  const result = useConversationDraft(messages, orders);
  if (!result) {
    return null;
  }

  return (
    <Row gap="md" style={styles.card}>
      {isSplit && <Icon name="sparkles" size={24} color="accentText" />}
      <Column fill>
        <Text variant="smallStrong">{t('found')}</Text>
        <Text variant="footnote" color="secondaryText" numberOfLines={2}>
          {summarizeDraft(result.draft, menuItems, language)}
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
