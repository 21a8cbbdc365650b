import { useGetCustomerQuery, type Conversation } from '../../../api/generated';
import { selectCustomerById, useAppSelector } from '../../../store';

/** Returns the conversation's customer. One that is not cached is fetched; its name is known. */
export function useChatCustomer({ customerId, customerName }: Conversation) {
  const customer = useAppSelector(state => selectCustomerById(state, customerId));
  useGetCustomerQuery({ customerId }, { skip: customer !== undefined });
  return { customer, name: customer?.name ?? customerName };
}
