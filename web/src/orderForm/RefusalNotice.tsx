import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../components/Notice';
import { useErrorMessage } from '../hooks/useErrorMessage';
import { useFormat } from '../hooks/useFormat';
import type { PublicPage } from '../types';
import { calculateCartTotal } from './cart';
import { useOrderForm } from './OrderFormContext';
import type { Refusal } from './useSubmission';

interface RefusalNoticeProps {
  refusal: Refusal;
  isReviewStep: boolean;
}

function findQuestionLabel(page: PublicPage, path: string): string | undefined {
  return page.form.blocks.find(({ question }) => question && path.includes(question.id))?.question
    ?.label;
}

/** Says why the order was not placed, unless an earlier step shows the errors beside its fields. */
export function RefusalNotice({ refusal, isReviewStep }: RefusalNoticeProps) {
  const { t } = useTranslation();
  const { formatWon } = useFormat();
  const getErrorMessage = useErrorMessage();
  const { page, draft } = useOrderForm();
  const { code, fieldErrors } = refusal.error;

  useEffect(() => {
    window.scrollTo(0, 0);
  }, [refusal]);

  if (code === 'price_changed') {
    return (
      <Notice tone="error">
        {t('refusal.priceChanged', {
          previousTotal: formatWon(calculateCartTotal(refusal.page, draft.lines)),
          total: formatWon(calculateCartTotal(page, draft.lines)),
        })}
      </Notice>
    );
  }
  if (code === 'form_changed') {
    const changes = fieldErrors.map(change =>
      t([`refusal.changes.${change.code}`, 'refusal.changes.question_changed'], {
        label: findQuestionLabel(page, change.path) ?? findQuestionLabel(refusal.page, change.path),
      }),
    );
    return (
      <Notice tone="error">
        {t('refusal.formChanged')}
        <ul>
          {[...new Set(changes)].map(change => (
            <li key={change}>{change}</li>
          ))}
        </ul>
      </Notice>
    );
  }
  return isReviewStep ? <Notice tone="error">{getErrorMessage(code)}</Notice> : null;
}
