import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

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
        <Row>
          <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
            {customer.name}
          </Text>
          {customer.noShowCount > 0 && (
            <Chip
              tone="danger"
              label={t('customer.noShowCount', { count: customer.noShowCount })}
            />
          )}
        </Row>
        <Text variant="footnote" color="secondaryText">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
});
