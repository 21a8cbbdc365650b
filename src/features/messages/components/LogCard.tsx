import { useRecyclingState } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { NotificationLog } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { IconCircle } from '../../../components/IconCircle';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatPhone } from '../../../domain/phone';
import { openOrder } from '../../../navigation/openSection';
import { palette, radii, spacing } from '../../../theme';
import { useLogTime } from '../hooks/useLogTime';
import { getDisplayStatus, STATUS_STYLES } from '../logStatus';
import { TRIGGER_ICONS } from '../triggers';
import { LogReason } from './LogReason';

/** One entry of the send log. Pressing it shows the text that was sent. */
export function LogCard({ log }: { log: NotificationLog }) {
  const { t } = useTranslation('messages');
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [log.id]);
  const time = useLogTime(log);
  const status = getDisplayStatus(log);

  return (
    <Card style={styles.card}>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <Row gap="md">
          <IconCircle
            icon={TRIGGER_ICONS[log.trigger]}
            tone={status === 'failed' ? 'danger' : undefined}
          />
          <Column fill>
            <Text variant="row" numberOfLines={1}>
              {log.customerName}
            </Text>
            <Text variant="footnote" color="secondaryText">
              {t(`trigger.${log.trigger}`)} · #{log.orderNumber}
            </Text>
          </Column>
          <Column align="flex-end" gap="xs">
            <Chip label={t(`status.${status}`)} tone={STATUS_STYLES[status].tone} />
            <Text variant="caption" color="secondaryText">
              {time}
            </Text>
          </Column>
        </Row>
      </Touchable>
      <LogReason log={log} />
      {isExpanded && log.text ? (
        <Text selectable variant="small" style={styles.text}>
          {log.text}
        </Text>
      ) : null}
      {isExpanded && (
        <Row justify="space-between" style={styles.footer}>
          <Text variant="small" color="secondaryText">
            {log.phone && formatPhone(log.phone)}
          </Text>
          <Button
            variant="link"
            label={t('log.openOrder')}
            onPress={() => openOrder(log.orderId)}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  footer: { marginVertical: -spacing.sm },
  text: { padding: spacing.md, borderRadius: radii.sm, backgroundColor: palette.page },
});
