import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Input } from '../../../components/form/Input';
import { PasteButton } from '../../../components/form/PasteButton';
import { Row } from '../../../components/Stack';
import { getErrorMessage } from '../../../i18n';
import { selectIsOnline, useAppSelector } from '../../../store';
import type { DepositReviewState } from '../hooks/useDepositReview';

export function AlertInput({ state }: { state: DepositReviewState }) {
  const { t } = useTranslation('payments');
  const isOnline = useAppSelector(selectIsOnline);
  const { text, checkError } = state;
  const error = checkError && getErrorMessage(checkError);

  return (
    <Card title={t('match.title')} description={t('match.description')}>
      <Input
        multiline
        isLabelHidden
        label={t('match.field')}
        placeholder={t('match.example')}
        hint={isOnline ? undefined : t('match.offline')}
        error={error}
        value={text}
        onChangeText={state.changeText}
      />
      <Row>
        <PasteButton onPaste={pastedText => state.checkAlerts(`${text}\n\n${pastedText}`.trim())} />
        <Button
          fill
          isCompact
          label={t('match.check')}
          disabled={!isOnline || !text.trim()}
          isLoading={state.isChecking}
          onPress={() => state.checkAlerts()}
        />
      </Row>
    </Card>
  );
}
