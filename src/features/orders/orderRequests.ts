/** Converts the editor's validated values to request bodies. */
import type { NewOrder, Order, OrderChanges } from '../../api/generated';
import { parseMobilePhone } from '../../domain/phone';
import { toSeoulTimestamp } from '../../domain/seoulTime';
import type { OrderPrefill } from '../../navigation/routes';
import { buildStoredValues, type OrderValues } from './orderValues';

function buildFields(values: OrderValues) {
  const { storedOrder, adjustment } = values;
  return {
    customerId: values.customerId,
    customerName: values.customerName,
    phone: parseMobilePhone(values.phone),
    pickupAt: toSeoulTimestamp(values.pickupDate!, values.pickupTime!),
    items: values.items.map(({ key, ...line }) => ({
      ...line,
      id: storedOrder?.items.find(item => item.id === key)?.id,
    })),
    adjustment: adjustment && { label: adjustment.label, amount: adjustment.amount! },
    answers: values.answers,
    photoIds: values.photoIds,
    depositorName: values.depositorName,
    cashReceiptNumber: values.cashReceiptNumber,
    note: values.note,
  };
}

export function buildNewOrder(values: OrderValues, prefill: OrderPrefill): NewOrder {
  return {
    ...buildFields(values),
    source: prefill.conversationId ? 'chat' : 'manual',
    conversationId: prefill.conversationId,
    channel: prefill.channel,
    // An order saved as confirmed gets the confirmation message instead of two messages.
    sendMessage: values.sendMessage && !values.isConfirmed,
  };
}

/** Lists only the edited fields, so that another device's changes to the others are kept. */
export function buildOrderChanges(values: OrderValues, storedOrder: Order): OrderChanges {
  const storedFields: Record<string, unknown> = buildFields(buildStoredValues(storedOrder));
  return Object.fromEntries(
    Object.entries(buildFields(values)).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(storedFields[name]),
    ),
  );
}
