import { useTranslation } from 'react-i18next';

import {
  useListNotificationTemplatesQuery,
  useResendNotificationMutation,
  type NotificationLog,
} from '../../../api/generated';
import { Button } from '../../../components/Button';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { showErrorToast } from '../../../components/Toast';
import { translateErrorCode } from '../../../i18n';

/** Why a message was skipped or failed, with Resend when it certainly did not arrive. */
export function LogReason({ log }: { log: NotificationLog }) {
  const { t } = useTranslation('messages');
  const [resendNotification, { isLoading }] = useResendNotificationMutation();
  const { data: templates } = useListNotificationTemplatesQuery(undefined, {
    skip: !log.isScheduled,
    refetchOnMountOrArgChange: false,
  });

  // The server reads the switch only at send time, so the row itself still says scheduled.
  const willBeSkipped =
    log.isScheduled && templates?.items.some(item => item.trigger === log.trigger && !item.enabled);
  const reason = willBeSkipped ? 'template_disabled' : log.errorCode;
  if (!reason) {
    return null;
  }

  const handleResend = () =>
    resendNotification({ notificationLogId: log.id }).unwrap().catch(showErrorToast);

  return (
    <Row gap="md">
      <Column fill>
        <Text variant="footnote" color={log.status === 'failed' ? 'danger' : 'secondaryText'}>
          {translateErrorCode(reason)}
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
