import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useParseDepositsMutation,
  useRecordDepositsMutation,
  type DepositReview,
  type DepositReviewItem,
  type Order,
} from '../../../api/generated';
import { showErrorToast, showToast } from '../../../components/Toast';

export interface DepositAssignment {
  item: DepositReviewItem;
  order: Order;
}

/** Holds the pasted alerts and the deposits among them that are not recorded yet. */
export function useDepositReview() {
  const { t } = useTranslation('payments');
  const [text, setText] = useState('');
  const [review, setReview] = useState<DepositReview>();
  const [parseDeposits, parseState] = useParseDepositsMutation();
  const [recordDeposits, recordState] = useRecordDepositsMutation();

  const changeText = (newText: string) => {
    setText(newText);
    if (parseState.isError) {
      parseState.reset();
    }
  };

  const checkAlerts = async (alertsText = text) => {
    setText(alertsText);
    setReview((await parseDeposits({ pastedAlerts: { text: alertsText } })).data);
  };

  const removeItems = (items: DepositReviewItem[]) =>
    setReview(
      current =>
        current && { ...current, items: current.items.filter(item => !items.includes(item)) },
    );

  const recordAssignments = async (assignments: DepositAssignment[]) => {
    const items = assignments.map(({ item, order }) => ({
      text: item.text,
      orderId: order.id,
      expectedBalanceDue: order.balanceDue,
      isSecondPayment: item.isPossibleDuplicate,
    }));
    const { error } = await recordDeposits({ newDeposits: { items } });
    if (error) {
      showErrorToast(error);
      return;
    }
    removeItems(assignments.map(({ item }) => item));
    showToast({ message: t('match.recorded', { count: items.length }), tone: 'success' });
  };

  const resetReview = () => {
    setText('');
    setReview(undefined);
  };

  return {
    text,
    review,
    checkError: parseState.error,
    isChecking: parseState.isLoading,
    isRecording: recordState.isLoading,
    changeText,
    checkAlerts,
    recordAssignments,
    dismissItem: (item: DepositReviewItem) => removeItems([item]),
    editText: () => setReview(undefined),
    resetReview,
  };
}

export type DepositReviewState = ReturnType<typeof useDepositReview>;
