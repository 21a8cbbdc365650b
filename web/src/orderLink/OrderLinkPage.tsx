import { useTranslation } from 'react-i18next';

import { isTerminalStatus } from '../../../src/domain/orderStatus';
import { AnswerList } from '../components/AnswerList';
import { LinkButton } from '../components/Button';
import { CopyButton } from '../components/CopyButton';
import { DefinitionList } from '../components/DefinitionList';
import { Notice } from '../components/Notice';
import { Receipt } from '../components/Receipt';
import { useFormat } from '../hooks/useFormat';
import { PageFooter } from '../shop/PageFooter';
import { ShopCard } from '../shop/ShopCard';
import type { PublicOrder } from '../types';
import styles from './OrderLinkPage.module.css';
import { PaymentCard } from './PaymentCard';
import { RECOVERED_ORDER_HASH } from './recoveredOrder';
import { StatusHeader } from './StatusHeader';
import { StatusTimeline } from './StatusTimeline';
import { useCurrentOrder } from './useCurrentOrder';

export function OrderLinkPage({ initialOrder }: { initialOrder: PublicOrder }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const order = useCurrentOrder(initialOrder);
  const isOpen = !isTerminalStatus(order.status);

  return (
    <>
      <main className="column stack">
        <StatusHeader order={order} />
        {location.hash === RECOVERED_ORDER_HASH && (
          <Notice tone="information">{t('order.recovered')}</Notice>
        )}
        {order.rejectReason && (
          <section className="card stack">
            <h2 className={styles.cardTitle}>{t('order.rejectReason')}</h2>
            <p className="multiline">{order.rejectReason}</p>
          </section>
        )}
        <StatusTimeline status={order.status} />
        <PaymentCard order={order} />
        <section className="card stack">
          <div className={styles.pickup}>
            <h2 className={styles.cardTitle}>{formatDateTime(order.pickupAt)}</h2>
            {isOpen && (
              <LinkButton variant="text" href={`/o/${order.linkToken}/pickup.ics`}>
                {t('order.addToCalendar')}
              </LinkButton>
            )}
          </div>
          <Receipt lines={order.items} total={order.total} adjustment={order.adjustment} />
        </section>
        <section className="card stack">
          <h2 className={styles.cardTitle}>{t('order.information')}</h2>
          <DefinitionList
            rows={[
              [t('order.number'), `#${order.number}`],
              [t('details.name'), order.customerName],
              [t('details.phone'), order.maskedPhone],
            ]}
          />
          <AnswerList answers={order.answers} />
          {isOpen && <p className="secondary">{t('order.changeHint')}</p>}
          <CopyButton label={t('order.copyLink')} text={order.orderLink} />
        </section>
        <ShopCard shop={order.shop} />
        <LinkButton href={`/s/${order.shop.slug}`}>{t('order.orderAgain')}</LinkButton>
      </main>
      <PageFooter shop={{ ...order.shop, refundPolicy: order.acceptedRefundPolicy }} />
    </>
  );
}
