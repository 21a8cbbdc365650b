import { useFormikContext } from 'formik';

import { selectMenuItems, useAppSelector } from '../../../store';
import type { OrderValues } from '../orderValues';
import { priceOrder } from '../pricedLines';

/** Returns the lines and the total of the enclosing editor. */
export function usePricedOrder() {
  const { values } = useFormikContext<OrderValues>();
  return priceOrder(values, useAppSelector(selectMenuItems));
}
