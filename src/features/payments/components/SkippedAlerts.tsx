import { useTranslation } from 'react-i18next';

import type { SkippedAlert } from '../../../api/generated';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';

export function SkippedAlerts({ alerts }: { alerts: SkippedAlert[] }) {
  const { t } = useTranslation('payments');
  return (
    <Card title={t('match.skippedTitle', { count: alerts.length })}>
      {alerts.map(({ text, reason }, index) => (
        <Column key={index} gap="xs" align="flex-start">
          <Chip label={t(`match.skipReasons.${reason}`)} />
          <Text variant="footnote" color="secondaryText" numberOfLines={2}>
            {text.replace(/\n/g, ' ')}
          </Text>
        </Column>
      ))}
    </Card>
  );
}
