import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import QRCode from 'react-native-qrcode-svg';

import type { OrderForm } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { Sheet } from '../../../components/dialog/Dialog';
import { Divider } from '../../../components/Divider';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { showErrorToast } from '../../../components/Toast';
import { useCopyText } from '../../../hooks/useCopyText';
import { useServices } from '../../../services';
import { useShop } from '../../../store';
import { spacing } from '../../../theme';
import { PauseControl } from './PauseControl';

/** The link comes from the cached shop, so it can be shared while `form` is unavailable. */
export function FormLinkCard({ form }: { form: OrderForm | undefined }) {
  const { t } = useTranslation('orderForm');
  const { name: shopName, formUrl } = useShop();
  const { shareSheet } = useServices();
  const copyText = useCopyText();
  const [isQrCodeVisible, setIsQrCodeVisible] = useState(false);

  const handleShare = () =>
    shareSheet.shareText(t('link.shareText', { shopName, url: formUrl })).catch(showErrorToast);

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
        <IconButton
          variant="secondary"
          icon="share-outline"
          label={t('link.share')}
          onPress={handleShare}
        />
        <IconButton
          variant="secondary"
          icon="qr-code-outline"
          label={t('link.qrCode')}
          onPress={() => setIsQrCodeVisible(true)}
        />
      </Row>
      {form && (
        <>
          <Divider />
          <PauseControl form={form} />
        </>
      )}
      <Sheet
        isVisible={isQrCodeVisible}
        title={t('link.qrCode')}
        message={t('link.qrHint')}
        onClose={() => setIsQrCodeVisible(false)}
      >
        <Column align="center" gap="xs">
          <Column accessible role="img" aria-label={t('link.qrCode')}>
            <QRCode value={formUrl} size={260} quietZone={spacing.xxl} />
          </Column>
          <Text variant="section" align="center">
            {shopName}
          </Text>
          <Text color="secondaryText" align="center">
            {formUrl}
          </Text>
        </Column>
      </Sheet>
    </Card>
  );
}
