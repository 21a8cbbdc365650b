import { useTranslation } from 'react-i18next';

import type { DepositReviewItem } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { IconButton } from '../../../components/IconButton';
import { Column } from '../../../components/Stack';
import { useSelection } from '../../../navigation/useSelection';
import type { DepositReviewState } from '../hooks/useDepositReview';
import { DepositHeading } from './DepositHeading';
import { OrderChoice } from './OrderChoice';

interface ExactMatchesProps {
  items: DepositReviewItem[];
  state: DepositReviewState;
}

export function ExactMatches({ items, state }: ExactMatchesProps) {
  const { t } = useTranslation('payments');
  const { select } = useSelection();
  const assignments = items.map(item => ({ item, order: item.candidates[0] }));

  return (
    <Card title={t('match.exactTitle', { count: items.length })} description={t('match.exactHint')}>
      {assignments.map(({ item, order }) => (
        <Column key={order.id} gap="sm">
          <Divider />
          <DepositHeading deposit={item} />
          <OrderChoice
            order={order}
            onPress={() => select(order.id)}
            trailing={
              <IconButton
                icon="close"
                color="secondaryText"
                label={t('match.skip')}
                onPress={() => state.dismissItem(item)}
              />
            }
          />
        </Column>
      ))}
      <Button
        icon="checkmark"
        label={t('match.recordAll', { count: items.length })}
        isLoading={state.isRecording}
        onPress={() => state.recordAssignments(assignments)}
      />
    </Card>
  );
}
