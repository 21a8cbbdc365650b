import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { NotificationLog } from '../../../api/generated';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { tonePalette } from '../../../theme';
import { useLogTime } from '../hooks/useLogTime';
import { getDisplayStatus, STATUS_STYLES } from '../logStatus';
import { LogReason } from './LogReason';

export function OrderMessageRow({ log }: { log: NotificationLog }) {
  const { t } = useTranslation('messages');
  const time = useLogTime(log);
  const status = getDisplayStatus(log);
  const { tone, icon } = STATUS_STYLES[status];

  return (
    <Row role="listitem" align="flex-start">
      <Icon name={icon} size={18} style={{ color: tonePalette[tone].text }} />
      <Column fill>
        <Row align="flex-start">
          <Text variant="footnote" style={styles.label}>
            {t(`trigger.${log.trigger}`)} · {t(`status.${status}`)}
          </Text>
          <Text variant="footnote" color="secondaryText">
            {time}
          </Text>
        </Row>
        <LogReason log={log} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
});
