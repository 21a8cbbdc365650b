import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Order } from '../../../../api/generated';
import { Button } from '../../../../components/Button';
import { Icon } from '../../../../components/Icon';
import { Row } from '../../../../components/Stack';
import { Text } from '../../../../components/Text';
import { formatSeoulDateTime } from '../../../../domain/dateFormat';
import { isEditableStatus } from '../../../../domain/orderStatus';
import { useLanguage } from '../../../../i18n';
import { palette, radii, sizes, spacing } from '../../../../theme';

export function PickupRow({ order }: { order: Order }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();

  return (
    <Row style={styles.row}>
      <Icon name="time-outline" color="accentText" />
      <Text variant="row" style={styles.time}>
        {formatSeoulDateTime(order.pickupAt, language)}
      </Text>
      {isEditableStatus(order.status) && (
        <Button
          variant="link"
          label={t('edit')}
          onPress={() => navigation.navigate('OrderEditor', { orderId: order.id })}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    paddingHorizontal: 14,
    borderRadius: radii.md,
    backgroundColor: palette.accentTint,
  },
  time: { flex: 1, paddingVertical: spacing.sm },
});
