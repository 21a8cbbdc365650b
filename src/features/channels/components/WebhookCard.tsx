import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import {
  useGetChannelWebhookQuery,
  useRotateChannelWebhookMutation,
  type ChannelConnection,
} from '../../../api/generated';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { GuideSteps } from '../../../components/GuideSteps';
import { useConfirm } from '../../../components/dialog/useConfirm';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { showErrorToast } from '../../../components/Toast';
import { useCopyText } from '../../../hooks/useCopyText';
import { useRefetchOnChange } from '../../../hooks/useRefetchOnChange';
import { getErrorMessage } from '../../../i18n';
import { palette, radii, sizes, spacing } from '../../../theme';
import type { KeyChannel } from '../connectionState';

/** Fetches the secret URL, which is never stored on the device. */
function useWebhookUrl({ id, revision }: ChannelConnection) {
  const query = useGetChannelWebhookQuery({ connectionId: id });

  // Another device can replace the URL, which changes the connection's revision.
  useRefetchOnChange(query, revision);

  return query;
}

interface WebhookCardProps {
  channel: KeyChannel;
  connection: ChannelConnection;
}

export function WebhookCard({ channel, connection }: WebhookCardProps) {
  const { t } = useTranslation(['channels', 'common']);
  const confirm = useConfirm();
  const copyText = useCopyText();
  const { data, error, isFetching, refetch } = useWebhookUrl(connection);
  const [rotateWebhook, { isLoading: isRotating }] = useRotateChannelWebhookMutation();
  const isRegistered = connection.lastEventAt !== null;

  const handleRotate = async () => {
    const isConfirmed = await confirm({
      title: t('webhook.rotateTitle'),
      message: t('webhook.rotateMessage'),
      confirmLabel: t('webhook.rotateConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await rotateWebhook({ connectionId: connection.id }).unwrap().catch(showErrorToast);
    }
  };

  return (
    <Card
      title={t(isRegistered ? 'webhook.title' : 'webhook.setupTitle')}
      description={isRegistered ? t(`${channel}.troubleshooting`) : undefined}
    >
      {!isRegistered && (
        <GuideSteps steps={t(`${channel}.webhookSteps`, { returnObjects: true })} />
      )}
      {error ? (
        <Banner
          isInset
          tone="danger"
          message={getErrorMessage(error)}
          action={{ label: t('common:retry'), onPress: refetch }}
        />
      ) : (
        <>
          <View style={styles.url}>
            {data ? (
              <Text variant="small" numberOfLines={1}>
                {data.url}
              </Text>
            ) : (
              <ActivityIndicator aria-label={t('common:loading')} color={palette.accent} />
            )}
          </View>
          <Text variant="footnote" color="secondaryText">
            {t('webhook.secrecy')}
          </Text>
          <Row wrap>
            <Button
              variant={isRegistered ? 'tinted' : 'primary'}
              icon="copy-outline"
              label={t('webhook.copy')}
              disabled={isFetching || isRotating}
              onPress={() => data && copyText(data.url)}
              style={styles.copyButton}
            />
            <Button
              variant="secondary"
              label={t('webhook.rotate')}
              isLoading={isRotating}
              onPress={handleRotate}
            />
          </Row>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  url: {
    minHeight: sizes.control,
    justifyContent: 'center',
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: palette.muted,
  },
  copyButton: { flexGrow: 1 },
});
