import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Sheet } from '../../../components/dialog/Dialog';
import { Text } from '../../../components/Text';
import { useServices } from '../../../services';
import { useShop } from '../../../store';
import { gradientColors, radii, spacing } from '../../../theme';

export function QrCodeSheet(sheetProps: { isVisible: boolean; onClose(): void }) {
  const { t } = useTranslation('orderForm');
  const { Gradient } = useServices();
  const { name, formUrl } = useShop();

  return (
    <Sheet {...sheetProps} title={t('link.qrCode')} message={t('link.qrHint')}>
      <Gradient colors={gradientColors} style={styles.poster}>
        <Text variant="page" color="inverseText" align="center">
          {name}
        </Text>
        <View accessible role="img" aria-label={t('link.qrCode')} style={styles.code}>
          <QRCode value={formUrl} size={248} quietZone={spacing.xxxl} />
        </View>
      </Gradient>
      <Text variant="small" color="secondaryText" align="center">
        {formUrl}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  poster: {
    alignItems: 'center',
    gap: spacing.lg,
    overflow: 'hidden',
    padding: spacing.xxl,
    paddingBottom: spacing.xxxl,
    borderRadius: radii.pill,
  },
  code: { overflow: 'hidden', borderRadius: radii.lg },
});
