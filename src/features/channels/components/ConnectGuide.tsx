import { useTranslation } from 'react-i18next';

import { useGetChannelConfigurationQuery } from '../../../api/generated';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { Skeleton } from '../../../components/Skeleton';
import { useContactSupport } from '../../../hooks/useContactSupport';
import type { Channel } from '../connectionState';
import { InstagramSignInCard } from './InstagramSignInCard';
import { KeyFormCard } from './KeyFormCard';

export function ConnectGuide({ channel, isExpired }: { channel: Channel; isExpired: boolean }) {
  const { t } = useTranslation('channels');
  const { data, error, refetch } = useGetChannelConfigurationQuery();
  const contactSupport = useContactSupport();

  if (!data) {
    return error ? (
      <Card>
        <ErrorState error={error} onRetry={refetch} />
      </Card>
    ) : (
      <Skeleton isInset rowCount={2} />
    );
  }
  if (!data.configuredChannels.includes(channel)) {
    return (
      <Card>
        <EmptyState
          icon="construct-outline"
          tone="neutral"
          title={t('notConfigured.title')}
          message={t('notConfigured.message')}
          action={contactSupport}
        />
      </Card>
    );
  }

  const title = t(isExpired ? 'howToReconnect' : 'howToConnect');
  return channel === 'instagram' ? (
    <InstagramSignInCard title={title} />
  ) : (
    <KeyFormCard channel={channel} title={title} />
  );
}
