import { useTranslation } from 'react-i18next';

import { showErrorToast, showToast } from '../components/Toast';
import { useServices } from '../services';

/** Returns a function that copies `text` and reports the outcome in a toast. */
export function useCopyText() {
  const { t } = useTranslation();
  const { clipboard } = useServices();

  return (text: string, successMessage: string = t('copied')) =>
    clipboard.setText(text).then(() => showToast({ message: successMessage }), showErrorToast);
}
