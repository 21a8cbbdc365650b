import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderForm } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { Divider } from '../../../components/Divider';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { showErrorToast } from '../../../components/Toast';
import { useCopyText } from '../../../hooks/useCopyText';
import { useLayout } from '../../../hooks/useLayout';
import { useServices } from '../../../services';
import { useShop } from '../../../store';
import { PauseControl } from './PauseControl';
import { QrCodeSheet } from './QrCodeSheet';

/** The link comes from the cached shop, so it can be shared while `form` is unavailable. */
export function FormLinkCard({ form }: { form: OrderForm | undefined }) {
  const { t } = useTranslation('orderForm');
  const { name: shopName, formUrl } = useShop();
  const { shareSheet } = useServices();
  const { hasSidebar } = useLayout();
  const copyText = useCopyText();
  const [isQrCodeVisible, setIsQrCodeVisible] = useState(false);

  const handleShare = () =>
    shareSheet.shareText(t('link.shareText', { shopName, url: formUrl })).catch(showErrorToast);

  const secondaryActions = [
    { icon: 'share-outline', label: t('link.share'), onPress: handleShare },
    { icon: 'qr-code-outline', label: t('link.qrCode'), onPress: () => setIsQrCodeVisible(true) },
  ] as const;

  return (
    <Card>
      <Column gap="xs">
        <Row justify="space-between" wrap>
          <Text role="heading" variant="row">
            {t('link.title')}
          </Text>
          {form && (
            <Chip
              tone={form.isPaused ? 'warning' : 'success'}
              label={t(form.isPaused ? 'link.paused' : 'link.live')}
            />
          )}
        </Row>
        <Text selectable color="secondaryText">
          {formUrl}
        </Text>
      </Column>
      <Row>
        <Button
          fill
          isCompact
          variant="tinted"
          icon="copy-outline"
          label={t('link.copy')}
          onPress={() => copyText(formUrl, t('link.copied'))}
        />
        {secondaryActions.map(action =>
          hasSidebar ? (
            <Button key={action.icon} fill isCompact variant="secondary" {...action} />
          ) : (
            <IconButton key={action.icon} variant="secondary" {...action} />
          ),
        )}
      </Row>
      {form && (
        <>
          <Divider />
          <PauseControl form={form} />
        </>
      )}
      <QrCodeSheet isVisible={isQrCodeVisible} onClose={() => setIsQrCodeVisible(false)} />
    </Card>
  );
}
