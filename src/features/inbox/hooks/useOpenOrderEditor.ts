import { useNavigation } from '@react-navigation/native';

import type { Conversation } from '../../../api/generated';
import type { OrderPrefill } from '../../../navigation/routes';
import { useChatCustomer } from './useChatCustomer';

/** Returns a function that starts an order for the conversation's customer. */
export function useOpenOrderEditor(conversation: Conversation) {
  const navigation = useNavigation();
  const { customer, name } = useChatCustomer(conversation);

  return (details: OrderPrefill = {}) =>
    navigation.navigate('OrderEditor', {
      prefill: {
        conversationId: conversation.id,
        channel: conversation.channel,
        customerId: conversation.customerId,
        customerName: name,
        phone: customer?.phone ?? conversation.mentionedPhone,
        ...details,
      },
    });
}
