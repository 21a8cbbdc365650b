import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { DepositReviewItem, Order } from '../../../api/generated';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Stack';
import { useSelection } from '../../../navigation/useSelection';
import { selectOrderById, useAppSelector } from '../../../store';
import { spacing } from '../../../theme';
import type { DepositReviewState } from '../hooks/useDepositReview';
import { DepositHeading } from './DepositHeading';
import { OrderChoice } from './OrderChoice';
import { OrderPicker } from './OrderPicker';

interface UncertainMatchProps {
  item: DepositReviewItem;
  state: DepositReviewState;
}

function Candidate({ candidate, item, state }: UncertainMatchProps & { candidate: Order }) {
  const { t } = useTranslation('payments');
  const { select } = useSelection();
  // Recording another deposit of the same paste can change the balance.
  const order = useAppSelector(rootState => selectOrderById(rootState, candidate.id)) ?? candidate;
  return (
    <OrderChoice
      order={order}
      onPress={() => select(order.id)}
      trailing={
        <Button
          isCompact
          variant="tinted"
          label={t('match.record')}
          disabled={state.isRecording}
          onPress={() => state.recordAssignments([{ item, order }])}
        />
      }
    />
  );
}

/** A deposit that the owner has to decide about. */
export function UncertainMatch({ item, state }: UncertainMatchProps) {
  const { t } = useTranslation('payments');
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const question = item.isPossibleDuplicate ? 'duplicate' : item.match;

  return (
    <Card style={styles.card}>
      <DepositHeading deposit={item} />
      <Banner
        isInset
        tone="warning"
        icon="help-circle"
        message={t(`match.questions.${question}`)}
      />
      {item.candidates.map(candidate => (
        <Candidate key={candidate.id} candidate={candidate} item={item} state={state} />
      ))}
      <Row justify="space-between">
        <Button
          variant="link"
          label={t('match.findOrder')}
          onPress={() => setIsPickerVisible(true)}
        />
        <Button variant="link" label={t('match.skip')} onPress={() => state.dismissItem(item)} />
      </Row>
      <OrderPicker
        isVisible={isPickerVisible}
        deposit={item}
        onPick={order => state.recordAssignments([{ item, order }])}
        onClose={() => setIsPickerVisible(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The touch targets of the last row's links supply the rest of the padding.
  card: { paddingBottom: spacing.xs },
});
