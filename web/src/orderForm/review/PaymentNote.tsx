import { useTranslation } from 'react-i18next';

import { useOrderForm } from '../OrderFormContext';

export function PaymentNote() {
  const { t } = useTranslation();
  const { paymentDeadlineHours } = useOrderForm().page.shop;
  return (
    <section className="card stack">
      <h3>{t('review.payment')}</h3>
      <p className="secondary">
        {t('review.nextSteps')}
        {paymentDeadlineHours && ` ${t('payment.deadlineHours', { hours: paymentDeadlineHours })}`}
      </p>
    </section>
  );
}
