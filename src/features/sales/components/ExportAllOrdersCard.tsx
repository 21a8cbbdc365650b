import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { showErrorToast } from '../../../components/Toast';
import { useOpenDocument } from '../../../hooks/useOpenDocument';

/** The server accepts no pickup date outside this range. */
const ALL_DATES = { from: '2000-01-01', to: '2100-12-31' };

export function ExportAllOrdersCard() {
  const { t } = useTranslation('sales');
  const { openDocument, isOpening } = useOpenDocument();
  return (
    <Card title={t('exportAll.title')} description={t('exportAll.message')}>
      <Button
        variant="tinted"
        icon="download-outline"
        label={t('exportAll.submit')}
        isLoading={isOpening}
        onPress={() => openDocument({ type: 'orderExport', ...ALL_DATES }).catch(showErrorToast)}
      />
    </Card>
  );
}
