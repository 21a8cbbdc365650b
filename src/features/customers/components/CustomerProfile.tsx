import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import type { Customer } from '../../../api/generated';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ChannelBadge, type ChannelName } from '../../../components/ChannelBadge';
import { Divider } from '../../../components/Divider';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/Toast';
import { formatWon } from '../../../domain/money';
import { formatPhone } from '../../../domain/phone';
import { useLanguage } from '../../../i18n';
import { spacing, type ColorName } from '../../../theme';

function Statistic({ label, value, color }: { label: string; value: string; color?: ColorName }) {
  return (
    <Column
      accessible
      role="group"
      aria-label={`${label} ${value}`}
      align="center"
      style={styles.figure}
    >
      <Text variant="section" color={color}>
        {value}
      </Text>
      <Text variant="footnote" color="secondaryText">
        {label}
      </Text>
    </Column>
  );
}

export function CustomerProfile({ customer, onEdit }: { customer: Customer; onEdit(): void }) {
  const { t } = useTranslation('orders');
  const language = useLanguage();
  const navigation = useNavigation();
  const { id, name, phone, note, noShowCount } = customer;

  const callCustomer = () =>
    Linking.openURL(`tel:${phone}`).catch(() =>
      showToast({ message: t('customer.callFailed'), tone: 'danger' }),
    );

  const openNewOrder = () =>
    navigation.navigate('OrderEditor', { prefill: { customerId: id, customerName: name, phone } });

  return (
    <Column gap="md" style={styles.profile}>
      <Card>
        <Row gap="md">
          <Avatar name={name} size={56} />
          <Column fill gap="xs">
            <Text role="heading" variant="section">
              {name}
            </Text>
            <Row>
              <Text selectable color="secondaryText">
                {phone ? formatPhone(phone) : t('customer.noPhone')}
              </Text>
              {(Object.keys(customer.handles) as ChannelName[]).map(channel => (
                <ChannelBadge key={channel} channel={channel} />
              ))}
            </Row>
          </Column>
        </Row>
        <Divider />
        <Row wrap>
          <Statistic label={t('customer.orders')} value={String(customer.orderCount)} />
          <Statistic
            label={t('customer.totalSpent')}
            value={formatWon(customer.totalSpent, language)}
          />
          <Statistic
            label={t('customer.noShows')}
            value={String(noShowCount)}
            color={noShowCount > 0 ? 'danger' : 'text'}
          />
        </Row>
        <Row>
          {phone && (
            <Button
              fill
              variant="secondary"
              icon="call-outline"
              label={t('customer.call')}
              onPress={callCustomer}
            />
          )}
          <Button fill icon="add" label={t('newOrder')} onPress={openNewOrder} />
        </Row>
      </Card>
      {note ? (
        <Card title={t('customer.note')}>
          <Text selectable>{note}</Text>
        </Card>
      ) : (
        <Button
          variant="dashed"
          icon="create-outline"
          label={t('customer.addNote')}
          onPress={onEdit}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  profile: { padding: spacing.lg },
  figure: { flexGrow: 1 },
});
