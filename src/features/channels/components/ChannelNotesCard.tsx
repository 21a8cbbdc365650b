import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { Icon, type IconName } from '../../../components/Icon';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import type { Channel } from '../connectionState';

const NOTES = [
  { name: 'replyWindow', icon: 'time-outline' },
  { name: 'otherApp', icon: 'phone-portrait-outline' },
  { name: 'customerData', icon: 'person-outline' },
] as const satisfies { name: string; icon: IconName }[];

export function ChannelNotesCard({ channel }: { channel: Channel }) {
  const { t } = useTranslation('channels');
  return (
    <Card title={t('notes')}>
      {NOTES.map(({ name, icon }) => (
        <Row key={name} gap="md" align="flex-start">
          <Icon name={icon} size={20} color="secondaryText" />
          <Text variant="small" color="secondaryText" style={styles.note}>
            {t(`${channel}.${name}`)}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  note: { flex: 1 },
});
