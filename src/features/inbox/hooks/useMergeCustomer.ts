import { useTranslation } from 'react-i18next';

import {
  useMergeCustomersMutation,
  type Conversation,
  type Customer,
} from '../../../api/generated';
import { useConfirm } from '../../../components/dialog/useConfirm';
import { showErrorToast, showToast } from '../../../components/Toast';
import { formatPhone } from '../../../domain/phone';
import { useChatCustomer } from './useChatCustomer';

/** Returns a function that asks, then merges the conversation's customer into `target`. */
export function useMergeCustomer(conversation: Conversation) {
  const { t } = useTranslation('inbox');
  const confirm = useConfirm();
  const [mergeCustomers] = useMergeCustomersMutation();
  const { customer: source, name: sourceName } = useChatCustomer(conversation);

  return async (target: Customer): Promise<boolean> => {
    const names = { source: sourceName, target: target.name };
    const phoneWarning =
      source?.phone &&
      target.phone &&
      t('merge.phoneWarning', { phone: formatPhone(source.phone) });
    const isConfirmed = await confirm({
      title: t('merge.title'),
      message: [t('merge.message', names), phoneWarning].filter(Boolean).join('\n\n'),
      confirmLabel: t('merge.confirm'),
    });
    if (!isConfirmed) {
      return false;
    }
    const { error } = await mergeCustomers({
      customerId: target.id,
      customerMerge: { sourceCustomerId: conversation.customerId },
    });
    if (error) {
      showErrorToast(error);
      return false;
    }
    showToast({ message: t('merge.done') });
    return true;
  };
}
