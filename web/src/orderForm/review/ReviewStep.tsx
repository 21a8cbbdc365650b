import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatPhone } from '../../../../src/domain/phone';
import { AnswerList } from '../../components/AnswerList';
import { Button } from '../../components/Button';
import { DefinitionList } from '../../components/DefinitionList';
import { useFormat } from '../../hooks/useFormat';
import { describeAnswers } from '../answers';
import { CartReceipt } from '../CartReceipt';
import { useOrderForm } from '../OrderFormContext';
import type { Step } from '../steps';

export function ReviewStep({ onEdit }: { onEdit: (stepType: Step['type']) => void }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { page, draft } = useOrderForm();

  const renderSection = (stepType: Step['type'], content: ReactNode) => {
    const title = t(`review.${stepType}`);
    return (
      <section className="card stack">
        <div className="spread">
          <h3>{title}</h3>
          <Button
            variant="text"
            aria-label={t('review.editSection', { title })}
            onClick={() => onEdit(stepType)}
          >
            {t('common.edit')}
          </Button>
        </div>
        {content}
      </section>
    );
  };

  return (
    <>
      {renderSection(
        'pickup',
        <div>
          <p className="figure">{formatDateTime(draft.pickupAt!)}</p>
          <p className="secondary">{page.shop.address}</p>
        </div>,
      )}
      {renderSection('menu', <CartReceipt />)}
      {renderSection(
        'details',
        <>
          <DefinitionList
            rows={[
              [t('details.name'), draft.customerName],
              [t('details.phone'), formatPhone(draft.phone)],
              [t('details.depositorName'), draft.depositorName],
              [t('details.cashReceiptNumber'), draft.cashReceiptNumber],
            ]}
          />
          <AnswerList answers={describeAnswers(page, draft, draft.answers)} />
        </>,
      )}
    </>
  );
}
