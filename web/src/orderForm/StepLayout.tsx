import { bagHandleOutline } from 'ionicons/icons';
import { useEffect, useRef, type FormEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../components/Icon';
import { Notice } from '../components/Notice';
import { PageFooter } from '../shop/PageFooter';
import { ShopCard } from '../shop/ShopCard';
import { ShopFacts } from '../shop/ShopFacts';
import { ShopHeader } from '../shop/ShopHeader';
import { CartReceipt } from './CartReceipt';
import { ContinueButton } from './ContinueButton';
import { useOrderForm } from './OrderFormContext';
import { PaymentNote } from './review/PaymentNote';
import { StepHeader } from './StepHeader';
import styles from './StepLayout.module.css';
import type { Step } from './steps';

interface StepLayoutProps {
  steps: Step[];
  stepIndex: number;
  isSubmitting: boolean;
  onContinue: () => void;
  children: ReactNode;
}

/** One column with a docked button on a phone; on a wide screen the cart stands beside it. */
export function StepLayout({
  steps,
  stepIndex,
  isSubmitting,
  onContinue,
  children,
}: StepLayoutProps) {
  const { t } = useTranslation();
  const { page, draft, uploadCount } = useOrderForm();
  const { shop } = page;
  const { type } = steps[stepIndex];
  const isFirstStep = stepIndex === 0;
  const titleRef = useRef<HTMLHeadingElement>(null);
  const previousStepIndex = useRef(stepIndex);

  useEffect(() => {
    if (previousStepIndex.current !== stepIndex) {
      previousStepIndex.current = stepIndex;
      titleRef.current?.focus({ preventScroll: true });
      window.scrollTo(0, 0);
    }
  }, [stepIndex]);

  const handleSubmit = (event: FormEvent) => {
    event.preventDefault();
    if (!isSubmitting && uploadCount === 0) {
      onContinue();
    }
  };

  return (
    <div className={styles.page}>
      {isFirstStep ? (
        <ShopHeader name={shop.name} photoUrl={shop.thumbnailUrl}>
          <ShopFacts shop={shop} />
        </ShopHeader>
      ) : (
        <StepHeader shopName={shop.name} stepIndex={stepIndex} stepCount={steps.length} />
      )}
      <main>
        <form noValidate className={`column ${styles.form}`} onSubmit={handleSubmit}>
          <div className="stack">
            {isFirstStep && shop.introduction && <p className="multiline">{shop.introduction}</p>}
            {isFirstStep && shop.notice && <Notice tone="information">{shop.notice}</Notice>}
            <h2 ref={titleRef} tabIndex={-1} className={styles.title}>
              {t(`steps.${type}.title`)}
            </h2>
            {children}
          </div>
          <div className={styles.sidebar}>
            {type === 'review' ? (
              <PaymentNote />
            ) : (
              <section className={`card stack ${styles.cart}`}>
                <h2>{t('cart.title')}</h2>
                {draft.lines.length > 0 ? (
                  <CartReceipt />
                ) : (
                  <div className={styles.emptyCart}>
                    <Icon source={bagHandleOutline} size={40} />
                    <p className="secondary">{t('cart.empty')}</p>
                  </div>
                )}
              </section>
            )}
            {(type !== 'menu' || draft.lines.length > 0) && (
              <div className={styles.dock}>
                <ContinueButton nextStep={steps[stepIndex + 1]} isSubmitting={isSubmitting} />
              </div>
            )}
          </div>
          {isFirstStep && <ShopCard shop={shop} />}
        </form>
      </main>
      <PageFooter shop={isFirstStep || type === 'review' ? shop : undefined} />
    </div>
  );
}
