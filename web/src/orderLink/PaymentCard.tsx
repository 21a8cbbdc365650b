import { checkmarkCircle } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';

import { CopyButton } from '../components/CopyButton';
import { Icon } from '../components/Icon';
import { Notice } from '../components/Notice';
import { useFormat } from '../hooks/useFormat';
import type { PublicOrder } from '../types';
import { extractAccountNumber } from './accountNumber';
import styles from './OrderLinkPage.module.css';

export function PaymentCard({ order }: { order: PublicOrder }) {
  const { t } = useTranslation();
  const { formatWon, formatDateTime } = useFormat();

  if (order.refundDue > 0) {
    return (
      <Notice tone="information">
        {t('payment.refundDue', { amount: formatWon(order.refundDue) })}
      </Notice>
    );
  }
  if (order.balanceDue === 0) {
    return order.amountPaid > 0 ? (
      <p className={styles.paid}>
        <Icon source={checkmarkCircle} />
        <span>{t('payment.paid')}</span>
        <span className="amount">{formatWon(order.amountPaid)}</span>
      </p>
    ) : null;
  }
  return (
    <section className={styles.payment}>
      <h2>{t(order.amountPaid > 0 ? 'payment.balanceDue' : 'payment.title')}</h2>
      <p className={styles.amountDue}>{formatWon(order.balanceDue)}</p>
      {order.paymentDueAt && order.amountPaid === 0 && (
        <p>{t('payment.deadline', { time: formatDateTime(order.paymentDueAt) })}</p>
      )}
      {order.bankInfo ? (
        <div className={styles.account}>
          <p className="multiline">{order.bankInfo}</p>
          <CopyButton label={t('common.copy')} text={extractAccountNumber(order.bankInfo)} />
        </div>
      ) : (
        <p>{t('payment.noBankInfo')}</p>
      )}
      <p className="secondary">
        {t('payment.depositor', { name: order.depositorName || order.customerName })}
      </p>
    </section>
  );
}
