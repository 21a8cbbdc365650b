import { useTranslation } from 'react-i18next';

import { useDisconnectChannelMutation, type ChannelConnection } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { useConfirm } from '../../../components/dialog/useConfirm';
import { showErrorToast } from '../../../components/Toast';

export function DisconnectButton({ connection }: { connection: ChannelConnection }) {
  const { t } = useTranslation(['channels', 'common']);
  const confirm = useConfirm();
  const [disconnectChannel, { isLoading }] = useDisconnectChannelMutation();
  const channel = t(`common:channel.${connection.channel}`);

  const handlePress = async () => {
    const isConfirmed = await confirm({
      title: t('disconnect.title', { channel }),
      message: t('disconnect.message'),
      confirmLabel: t('disconnect.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await disconnectChannel({ connectionId: connection.id }).unwrap().catch(showErrorToast);
    }
  };

  return (
    <Button
      variant="dangerLink"
      icon="unlink-outline"
      label={t('disconnect.action', { channel })}
      isLoading={isLoading}
      onPress={handlePress}
    />
  );
}
