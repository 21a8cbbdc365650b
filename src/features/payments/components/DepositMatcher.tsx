import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { DepositReview } from '../../../api/generated';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { GuideSteps } from '../../../components/GuideSteps';
import { ScrollPane } from '../../../components/ScrollPane';
import { Row } from '../../../components/Stack';
import type { DepositReviewState } from '../hooks/useDepositReview';
import { AlertInput } from './AlertInput';
import { ExactMatches } from './ExactMatches';
import { RecentDeposits } from './RecentDeposits';
import { SkippedAlerts } from './SkippedAlerts';
import { UncertainMatch } from './UncertainMatch';

function ReviewResults({ review, state }: { review: DepositReview; state: DepositReviewState }) {
  const { t } = useTranslation('payments');
  const exactItems = review.items.filter(item => item.match === 'exact');
  const uncertainItems = review.items.filter(item => item.match !== 'exact');

  return (
    <>
      {review.items.length === 0 && (
        <Banner isInset tone="success" message={t('match.nothingLeft')} />
      )}
      {exactItems.length > 0 && <ExactMatches items={exactItems} state={state} />}
      {uncertainItems.map((item, index) => (
        <UncertainMatch key={`${index} ${item.text}`} item={item} state={state} />
      ))}
      {review.skippedAlerts.length > 0 && <SkippedAlerts alerts={review.skippedAlerts} />}
      <Row>
        <Button fill variant="secondary" label={t('match.editText')} onPress={state.editText} />
        <Button fill variant="tinted" label={t('match.startOver')} onPress={state.resetReview} />
      </Row>
    </>
  );
}

export function DepositMatcher({ state }: { state: DepositReviewState }) {
  const { t } = useTranslation('payments');
  return (
    <ScrollPane contentContainerStyle={styles.content}>
      {state.review ? (
        <ReviewResults review={state.review} state={state} />
      ) : (
        <>
          <AlertInput state={state} />
          <Card title={t('match.stepsTitle')}>
            <GuideSteps steps={t('match.steps', { returnObjects: true })} />
          </Card>
        </>
      )}
      <RecentDeposits />
    </ScrollPane>
  );
}

const styles = StyleSheet.create({
  // As wide as the lists of the other views.
  content: { maxWidth: '100%' },
});
