import { useTranslation } from 'react-i18next';

import { useResendNotificationMutation, type NotificationLog } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { showErrorToast } from '../../../components/Toast';
import { translateErrorCode } from '../../../i18n';

/** Why a message was skipped or failed, with Resend when it certainly did not arrive. */
export function LogReason({ log }: { log: NotificationLog }) {
  const { t } = useTranslation('messages');
  const [resendNotification, { isLoading }] = useResendNotificationMutation();

  if (!log.errorCode) {
    return null;
  }

  const handleResend = () =>
    resendNotification({ notificationLogId: log.id }).unwrap().catch(showErrorToast);

  return (
    <Row gap="md">
      <Column fill>
        <Text variant="footnote" color={log.status === 'failed' ? 'danger' : 'secondaryText'}>
          {translateErrorCode(log.errorCode)}
        </Text>
      </Column>
      {log.canResend && (
        <Button
          variant="link"
          icon="refresh"
          label={t('log.resend')}
          isLoading={isLoading}
          onPress={handleResend}
        />
      )}
    </Row>
  );
}
