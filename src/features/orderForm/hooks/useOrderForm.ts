import { useGetOrderFormQuery } from '../../../api/generated';
import { selectCachedOrderForm, useAppSelector } from '../../../store';

/** Fetches the order form. `form` is the device's stored copy until the server responds. */
export function useOrderForm() {
  const query = useGetOrderFormQuery();
  const cachedForm = useAppSelector(selectCachedOrderForm);
  return { form: query.data ?? cachedForm ?? undefined, query };
}
