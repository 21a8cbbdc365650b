import { useTranslation } from 'react-i18next';

import type { Order } from '../../../../api/generated';
import { Avatar } from '../../../../components/Avatar';
import { IconButton } from '../../../../components/IconButton';
import { Column, Row } from '../../../../components/Stack';
import { Text } from '../../../../components/Text';
import { formatOrdinal } from '../../../../domain/dateFormat';
import { formatPhone } from '../../../../domain/phone';
import { useLanguage } from '../../../../i18n';

export function CustomerHeader({ order, onShowMenu }: { order: Order; onShowMenu(): void }) {
  const { t } = useTranslation(['orderDetail', 'common']);
  const ordinal = formatOrdinal(order.customerOrderNumber, useLanguage());
  const facts = [order.phone && formatPhone(order.phone), t('orderOrdinal', { ordinal })];

  return (
    <Row>
      <Row fill gap="md">
        <Avatar name={order.customerName} channel={order.channel} />
        <Column fill>
          <Text role="heading" variant="section">
            {order.customerName}
          </Text>
          <Text variant="small" color="secondaryText">
            {facts.filter(Boolean).join(' · ')}
          </Text>
        </Column>
      </Row>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common:moreActions')}
        variant="secondary"
        onPress={onShowMenu}
      />
    </Row>
  );
}
