import { useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '../../components/ChoiceRow';
import { Disclosure } from '../../components/Disclosure';
import { FieldError } from '../../components/FieldError';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { PrivacyNotice } from '../../shop/PrivacyNotice';
import { useOrderForm } from '../OrderFormContext';

interface ConsentProps {
  label: string;
  isGiven: boolean;
  onChange: (isGiven: boolean) => void;
  errorCode: string | undefined;
  children: ReactNode;
}

function Consent({ label, isGiven, onChange, errorCode, children }: ConsentProps) {
  const errorId = useId();
  const error = useErrorMessage()(errorCode);
  return (
    <div className="card">
      <ChoiceRow
        type="checkbox"
        required
        label={label}
        checked={isGiven}
        aria-invalid={Boolean(error)}
        aria-describedby={errorId}
        onChange={event => onChange(event.target.checked)}
      />
      <FieldError id={errorId} message={error} />
      {children}
    </div>
  );
}

export function Consents() {
  const { t } = useTranslation();
  const { page, draft, updateDraft, errors } = useOrderForm();
  const { name, refundPolicy } = page.shop;
  return (
    <>
      <Consent
        label={t('details.privacyConsent')}
        isGiven={draft.privacyConsent}
        onChange={privacyConsent => updateDraft({ privacyConsent })}
        errorCode={errors.privacyConsent}
      >
        <Disclosure title={t('privacy.title')}>
          <PrivacyNotice shopName={name} />
        </Disclosure>
      </Consent>
      {refundPolicy && (
        <Consent
          label={t('details.refundPolicyConsent')}
          isGiven={draft.acceptedRefundPolicy === refundPolicy}
          onChange={isGiven => updateDraft({ acceptedRefundPolicy: isGiven ? refundPolicy : null })}
          errorCode={errors.refundPolicyConsent}
        >
          <Disclosure isInitiallyOpen title={t('shop.refundPolicy')}>
            {refundPolicy}
          </Disclosure>
        </Consent>
      )}
    </>
  );
}
