import { useTranslation } from 'react-i18next';

import { formatPhone } from '../../../src/domain/phone';
import { DefinitionList } from '../components/DefinitionList';
import { Disclosure } from '../components/Disclosure';
import type { Shop } from '../types';
import { LanguageButton } from './LanguageButton';
import styles from './PageFooter.module.css';
import { PrivacyNotice } from './PrivacyNotice';

export function PageFooter({ shop }: { shop?: Shop }) {
  const { t } = useTranslation();
  return (
    <footer className={styles.footer}>
      {shop && (
        <>
          <DefinitionList
            rows={[
              [t('seller.businessName'), shop.businessName || shop.name],
              [t('seller.representative'), shop.representativeName],
              [t('seller.registrationNumber'), shop.businessRegistrationNumber],
              [t('seller.address'), shop.address],
              [t('seller.phone'), formatPhone(shop.phone)],
              [t('seller.email'), shop.contactEmail],
            ]}
          />
          <div>
            {shop.refundPolicy && (
              <Disclosure title={t('shop.refundPolicy')}>{shop.refundPolicy}</Disclosure>
            )}
            <Disclosure title={t('privacy.title')}>
              <PrivacyNotice shopName={shop.name} />
            </Disclosure>
          </div>
        </>
      )}
      <div className="spread">
        <span>{t('common.poweredBy')}</span>
        <LanguageButton variant="text" />
      </div>
    </footer>
  );
}
