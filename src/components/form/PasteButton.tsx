import { useTranslation } from 'react-i18next';

import { useServices } from '../../services';
import { Button } from '../Button';
import { showErrorToast, showToast } from '../Toast';

export function PasteButton({ onPaste }: { onPaste(text: string): void }) {
  const { t } = useTranslation();
  const { clipboard } = useServices();

  const pasteText = async () => {
    const text = await clipboard.getText();
    if (text.trim()) {
      onPaste(text);
    } else {
      showToast({ message: t('clipboardEmpty'), tone: 'warning' });
    }
  };

  return (
    <Button
      isCompact
      variant="tinted"
      icon="clipboard-outline"
      label={t('paste')}
      onPress={() => pasteText().catch(showErrorToast)}
    />
  );
}
