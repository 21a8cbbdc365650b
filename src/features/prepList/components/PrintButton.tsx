import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { useActionMenu } from '../../../components/dialog/useActionMenu';
import { showErrorToast } from '../../../components/Toast';
import type { SeoulDate } from '../../../domain/seoulTime';
import { useOpenDocument } from '../../../hooks/useOpenDocument';

const DOCUMENTS = [
  { type: 'prepSheet', icon: 'document-text-outline' },
  { type: 'boxLabels', icon: 'pricetags-outline' },
] as const;

export function PrintButton({ from, to }: { from: SeoulDate; to: SeoulDate }) {
  const { t } = useTranslation('prepList');
  const showActionMenu = useActionMenu();
  const { openDocument, isOpening } = useOpenDocument();

  const handlePress = () =>
    showActionMenu({
      title: t('print'),
      actions: DOCUMENTS.map(({ type, icon }) => ({
        label: t(type),
        icon,
        onPress: () => openDocument({ type, from, to }).catch(showErrorToast),
      })),
    });

  return (
    <Button
      isCompact
      variant="tinted"
      icon="print-outline"
      label={t('print')}
      isLoading={isOpening}
      onPress={handlePress}
    />
  );
}
