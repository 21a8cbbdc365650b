import type { OrderPrefill } from '../../navigation/routes';
import {
  buildPrefilledValues,
  moveLetteringToAnswer,
  type FormBlocks,
  type OrderValues,
} from '../orders/orderValues';

/** Fills the editor's empty fields from `prefill`. What the owner has entered stays. */
export function applyPrefill(
  values: OrderValues,
  prefill: OrderPrefill,
  blocks: FormBlocks,
): OrderValues {
  const prefilled = buildPrefilledValues({ ...prefill, lettering: null }, blocks);
  const filledValues = moveLetteringToAnswer(
    {
      ...values,
      customerName: values.customerName || prefilled.customerName,
      phone: values.phone || prefilled.phone,
      pickupDate: values.pickupDate ?? prefilled.pickupDate,
      pickupTime: values.pickupTime ?? prefilled.pickupTime,
      items: values.items.length > 0 ? values.items : prefilled.items,
      note: prefill.lettering ?? '',
    },
    prefill.lettering,
    blocks,
  );
  return { ...filledValues, note: [values.note, filledValues.note].filter(Boolean).join('\n') };
}
