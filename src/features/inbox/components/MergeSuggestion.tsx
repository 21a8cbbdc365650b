import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  useDismissMergeSuggestionMutation,
  useLazyGetMergeSuggestionQuery,
  type Conversation,
  type Order,
} from '../../../api/generated';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { showErrorToast } from '../../../components/Toast';
import { formatPhone } from '../../../domain/phone';
import { palette, spacing } from '../../../theme';
import { useMergeCustomer } from '../hooks/useMergeCustomer';

interface MergeSuggestionProps {
  conversation: Conversation;
  linkedOrders: Order[];
}

export function MergeSuggestion({ conversation, linkedOrders }: MergeSuggestionProps) {
  const { t } = useTranslation('inbox');
  const { id: conversationId, customerId, mentionedPhone } = conversation;
  const [getSuggestion, { data }] = useLazyGetMergeSuggestionQuery();
  const [dismissSuggestion, { isLoading: isDismissing }] = useDismissMergeSuggestionMutation();
  const mergeCustomer = useMergeCustomer(conversation);

  const otherOrderCount = linkedOrders.filter(order => order.customerId !== customerId).length;
  useEffect(() => {
    if (mentionedPhone || otherOrderCount > 0) {
      getSuggestion({ conversationId });
    }
  }, [getSuggestion, conversationId, mentionedPhone, otherOrderCount]);

  if (!data?.suggestion || data.suggestion.customer.id === customerId) {
    return null;
  }
  const { customer, reason } = data.suggestion;
  const phone = formatPhone(customer.phone ?? mentionedPhone ?? '');

  const handleDismiss = () =>
    dismissSuggestion({ conversationId, mergeDismissal: { customerId: customer.id } })
      .unwrap()
      .catch(showErrorToast);

  return (
    <Row style={styles.bar}>
      <Icon name="people-outline" size={20} color="accentText" />
      <Column fill>
        <Text variant="smallStrong" numberOfLines={2}>
          {t('merge.suggestion', { name: customer.name })}
        </Text>
        <Text variant="footnote" color="secondaryText">
          {[phone, t(`merge.reason.${reason}`)].filter(Boolean).join(' · ')}
        </Text>
      </Column>
      <Button variant="link" label={t('merge.accept')} onPress={() => mergeCustomer(customer)} />
      <IconButton
        icon="close"
        color="secondaryText"
        label={t('merge.dismiss')}
        disabled={isDismissing}
        onPress={handleDismiss}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
    backgroundColor: palette.accentTint,
  },
});
