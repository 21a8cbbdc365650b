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
import { countCharacters } from '../../../../domain/text';
import { useLanguage } from '../../../../i18n';
import { OpenChatButton } from '../../../inbox/components/OpenChatButton';

// A longer name, such as a company's, would take several lines of the heading type.
const MAX_LARGE_NAME_LENGTH = 16;

export function CustomerHeader({ order, onShowMenu }: { order: Order; onShowMenu(): void }) {
  const { t } = useTranslation(['orderDetail', 'orders', 'common']);
  const navigation = useNavigation();
  const ordinal = formatOrdinal(order.customerOrderNumber, useLanguage());
  const isLongName = countCharacters(order.customerName) > MAX_LARGE_NAME_LENGTH;
  const facts = [
    order.phone && formatPhone(order.phone),
    order.customerOrderNumber === 1 ? t('firstOrder') : t('orderOrdinal', { ordinal }),
  ];

  return (
    <Row align="flex-start">
      <Row fill gap="md" align="flex-start">
        <Avatar name={order.customerName} channel={order.channel} />
        <Column fill>
          <Touchable
            accessibilityHint={t('orders:customer.title')}
            onPress={() => navigation.navigate('Customer', { customerId: order.customerId })}
          >
            <Row gap="xs">
              <Text role="heading" variant={isLongName ? 'row' : 'section'} style={styles.name}>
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
