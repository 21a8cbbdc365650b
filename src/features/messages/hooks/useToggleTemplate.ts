import { api, useUpdateNotificationTemplateMutation } from '../../../api/generated';
import { showErrorToast } from '../../../components/Toast';
import { useAppDispatch } from '../../../store';

/** Returns a function that switches a template immediately and reverts it on failure. */
export function useToggleTemplate() {
  const dispatch = useAppDispatch();
  const [updateTemplate] = useUpdateNotificationTemplateMutation();

  return async (templateId: string, enabled: boolean) => {
    const patch = dispatch(
      api.util.updateQueryData('listNotificationTemplates', undefined, draft => {
        draft.items = draft.items.map(item =>
          item.id === templateId ? { ...item, enabled } : item,
        );
      }),
    );
    const { error } = await updateTemplate({
      notificationTemplateId: templateId,
      notificationTemplateChanges: { enabled },
    });
    if (error) {
      patch.undo();
      showErrorToast(error);
    }
  };
}
