import { useTranslation } from 'react-i18next';

import type { Customer } from '../../../api/generated';
import { Avatar } from '../../../components/Avatar';
import { Chip } from '../../../components/Chip';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { formatPhone } from '../../../domain/phone';

/** A customer's name, phone, order count and no-shows, in one row. */
export function CustomerRow({ customer }: { customer: Customer }) {
  const { t } = useTranslation('orders');
  const details = [
    customer.phone && formatPhone(customer.phone),
    t('customer.orderCount', { count: customer.orderCount }),
  ];

  return (
    <Row fill gap="md">
      <Avatar name={customer.name} size={36} />
      <Column fill>
        <Text variant="bodyStrong" numberOfLines={1}>
          {customer.name}
        </Text>
        <Text variant="footnote" color="secondaryText">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </Column>
      {customer.noShowCount > 0 && (
        <Column>
          <Chip tone="danger" label={t('customer.noShowCount', { count: customer.noShowCount })} />
        </Column>
      )}
    </Row>
  );
}
