import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Order } from '../../../../api/generated';
import { Avatar } from '../../../../components/Avatar';
import { Icon } from '../../../../components/Icon';
import { IconButton } from '../../../../components/IconButton';
import { Column, Row } from '../../../../components/Stack';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { formatOrdinal } from '../../../../domain/dateFormat';
import { formatPhone } from '../../../../domain/phone';
import { useLanguage } from '../../../../i18n';
import { OpenChatButton } from '../../../inbox/components/OpenChatButton';

export function CustomerHeader({ order, onShowMenu }: { order: Order; onShowMenu(): void }) {
  const { t } = useTranslation(['orderDetail', 'orders', 'common']);
  const navigation = useNavigation();
  const ordinal = formatOrdinal(order.customerOrderNumber, useLanguage());
  const facts = [
    order.phone && formatPhone(order.phone),
    order.customerOrderNumber === 1 ? t('firstOrder') : t('orderOrdinal', { ordinal }),
  ];

  return (
    <Row>
      <Row fill gap="md">
        <Avatar name={order.customerName} channel={order.channel} />
        <Column fill>
          <Touchable
            accessibilityHint={t('orders:customer.title')}
            onPress={() => navigation.navigate('Customer', { customerId: order.customerId })}
          >
            <Row gap="xs">
              <Text role="heading" variant="section" style={styles.name}>
                {order.customerName}
              </Text>
              <Icon name="chevron-forward" size={18} color="secondaryText" />
            </Row>
            <Text variant="small" color="secondaryText">
              {facts.filter(Boolean).join(' · ')}
            </Text>
          </Touchable>
        </Column>
      </Row>
      <OpenChatButton order={order} />
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common:moreActions')}
        variant="secondary"
        onPress={onShowMenu}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
});
