import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme';
import { useFailedReplyActions } from '../hooks/useFailedReplyActions';
import type { ThreadMessage } from '../thread';

export function FailedReplyActions({ message }: { message: ThreadMessage }) {
  const { t } = useTranslation(['inbox', 'common']);
  const { resendMessage, isRetrying, showMenu } = useFailedReplyActions(message);
  return (
    <Row justify="flex-end" style={styles.row}>
      <Text variant="caption" color="danger" align="right" style={styles.reason}>
        {t(`failure.${message.failureReason ?? 'rejected'}`)}
      </Text>
      <Button
        variant="link"
        icon="refresh"
        label={t('common:retry')}
        isLoading={isRetrying}
        onPress={resendMessage}
      />
      <IconButton
        icon="ellipsis-horizontal"
        color="secondaryText"
        label={t('message.failedActions')}
        onPress={showMenu}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignSelf: 'stretch', marginTop: -spacing.xs, marginRight: -spacing.sm },
  reason: { flexShrink: 1 },
});
