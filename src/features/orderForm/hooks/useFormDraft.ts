import { useState } from 'react';

import {
  api,
  useDiscardFormDraftMutation,
  usePublishFormMutation,
  useSaveFormDraftMutation,
  type FormBlock,
  type OrderForm,
} from '../../../api/generated';
import { useRefetchWhileFocused } from '../../../hooks/useRefetchWhileFocused';
import { useAppDispatch } from '../../../store';
import { useOrderForm } from './useOrderForm';

export type FormDraft = ReturnType<typeof useFormDraft>;

/** Returns a function that puts a mutation's result in the cache, ahead of the refetch. */
export function useCacheOrderForm() {
  const dispatch = useAppDispatch();
  return (form: OrderForm) => {
    dispatch(api.util.updateQueryData('getOrderForm', undefined, () => form));
  };
}

/** The form being edited. Every edit is saved as the shop's draft; a failed action rejects. */
export function useFormDraft() {
  const { form, query } = useOrderForm();
  useRefetchWhileFocused(query);
  const { error, refetch } = query;
  const cacheOrderForm = useCacheOrderForm();
  const [saveFormDraft] = useSaveFormDraftMutation();
  const [discardFormDraft] = useDiscardFormDraftMutation();
  const [publishForm, { isLoading: isPublishing }] = usePublishFormMutation();
  // Shown until the server responds, so that a dropped row stays where it was dropped.
  const [pendingBlocks, setPendingBlocks] = useState<FormBlock[] | null>(null);

  const blocks = pendingBlocks ?? form?.draftBlocks ?? form?.blocks ?? [];

  const saveBlocks = async (newBlocks: FormBlock[]) => {
    setPendingBlocks(newBlocks);
    try {
      cacheOrderForm(await saveFormDraft({ formBlocks: { blocks: newBlocks } }).unwrap());
    } finally {
      setPendingBlocks(current => (current === newBlocks ? null : current));
    }
  };

  return {
    form,
    error,
    refetch,
    blocks,
    hasChanges: Boolean(pendingBlocks ?? form?.draftBlocks),
    isSaving: pendingBlocks !== null,
    isPublishing,
    saveBlocks,
    publishDraft: () => publishForm({ formBlocks: { blocks } }).unwrap().then(cacheOrderForm),
    discardDraft: () => discardFormDraft().unwrap().then(cacheOrderForm),
  };
}
