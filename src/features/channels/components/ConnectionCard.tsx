import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ChannelConnection } from '../../../api/generated';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { ChannelBadge } from '../../../components/ChannelBadge';
import { Divider } from '../../../components/Divider';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { formatSeoulDate, formatSeoulDateTime } from '../../../domain/dateFormat';
import { getSeoulDate } from '../../../domain/seoulTime';
import { useLanguage } from '../../../i18n';
import { getConnectionState, type Channel } from '../connectionState';
import { ConnectionChip } from './ConnectionChip';

function ConnectionTimes({ connection }: { connection: ChannelConnection }) {
  const { t } = useTranslation('channels');
  const language = useLanguage();
  const { lastEventAt, connectedAt } = connection;
  const rows = [
    [t('lastEvent'), lastEventAt ? formatSeoulDateTime(lastEventAt, language) : t('noEvent')],
    [t('connectedOn'), formatSeoulDate(getSeoulDate(connectedAt), 'full', language)],
  ];

  return (
    <>
      <Divider />
      {rows.map(([label, value]) => (
        <Row key={label} wrap justify="space-between">
          <Text variant="small" color="secondaryText">
            {label}
          </Text>
          <Text variant="smallStrong">{value}</Text>
        </Row>
      ))}
    </>
  );
}

interface ConnectionCardProps {
  channel: Channel;
  connection: ChannelConnection | undefined;
}

export function ConnectionCard({ channel, connection }: ConnectionCardProps) {
  const { t } = useTranslation(['channels', 'common']);
  const state = getConnectionState(connection);
  const activeConnection = state === 'disconnected' ? undefined : connection;
  const accountName = activeConnection?.accountName;

  return (
    <Card>
      <Row gap="md">
        <View aria-hidden>
          <ChannelBadge channel={channel} size={48} />
        </View>
        <Column fill>
          <Row wrap justify="space-between" gap="xs">
            <Text role="heading" variant="section">
              {t(`common:channel.${channel}`)}
            </Text>
            <ConnectionChip state={state} />
          </Row>
          <Text variant="small" color="secondaryText">
            {accountName ? `@${accountName}` : t(`${channel}.description`)}
          </Text>
        </Column>
      </Row>
      {state === 'expired' && <Banner isInset tone="danger" message={t(`${channel}.expired`)} />}
      {activeConnection && <ConnectionTimes connection={activeConnection} />}
    </Card>
  );
}
