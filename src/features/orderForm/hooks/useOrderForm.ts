import { useGetOrderFormQuery } from '../../../api/generated';
import { selectCachedOrderForm, useAppSelector } from '../../../store';

/** Fetches the order form. `form` is the device's stored copy until the server responds. */
export function useOrderForm() {
  // Without the request's status, a refetch that changes nothing renders no screen.
  const query = useGetOrderFormQuery(undefined, {
    selectFromResult: ({ data, error, isError }) => ({ data, error, isError }),
  });
  const form = useAppSelector(state => query.data ?? selectCachedOrderForm(state));
  return { form: form ?? undefined, query };
}
