import { useTranslation } from 'react-i18next';

import { showErrorToast, showToast } from '../components/Toast';
import { useServices } from '../services';

/** Returns a function that copies `text`, shows the outcome and resolves to true on success. */
export function useCopyText() {
  const { t } = useTranslation();
  const { clipboard } = useServices();

  return async (text: string, successMessage: string = t('copied')): Promise<boolean> => {
    try {
      await clipboard.setText(text);
      showToast({ message: successMessage });
      return true;
    } catch (error) {
      showErrorToast(error);
      return false;
    }
  };
}
