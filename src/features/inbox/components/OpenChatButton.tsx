import { useTranslation } from 'react-i18next';

import type { Order } from '../../../api/generated';
import { IconButton } from '../../../components/IconButton';
import { openConversation } from '../../../navigation/openSection';
import { selectConversationIdForOrder, useAppSelector } from '../../../store';

/** Renders nothing for an order whose customer has no chat. */
export function OpenChatButton({ order }: { order: Order }) {
  const { t } = useTranslation('inbox');
  const conversationId = useAppSelector(state => selectConversationIdForOrder(state, order));

  return conversationId ? (
    <IconButton
      icon="chatbubble-outline"
      label={t('actions.openChat')}
      variant="secondary"
      onPress={() => openConversation(conversationId)}
    />
  ) : null;
}
