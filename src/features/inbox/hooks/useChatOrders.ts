import { useMemo } from 'react';

import type { Conversation } from '../../../api/generated';
import { isTerminalStatus } from '../../../domain/orderStatus';
import { comparePickupTime } from '../../../domain/pickupOrder';
import { selectOrders, useAppSelector } from '../../../store';

export function useChatOrders({ id, customerId }: Conversation) {
  const orders = useAppSelector(selectOrders);
  return useMemo(() => {
    const relatedOrders = orders
      .filter(order => order.conversationId === id || order.customerId === customerId)
      .sort(comparePickupTime);
    return {
      /** Created from this conversation or through its form link. */
      linkedOrders: relatedOrders.filter(order => order.conversationId === id),
      openOrders: relatedOrders.filter(order => !isTerminalStatus(order.status)),
    };
  }, [orders, id, customerId]);
}
