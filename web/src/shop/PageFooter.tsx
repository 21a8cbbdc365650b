import { globeOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';

import { formatPhone } from '../../../src/domain/phone';
import { Button } from '../components/Button';
import { DefinitionList } from '../components/DefinitionList';
import { Disclosure } from '../components/Disclosure';
import { selectLanguage } from '../i18n';
import type { Shop } from '../types';
import styles from './PageFooter.module.css';
import { PrivacyNotice } from './PrivacyNotice';

const LANGUAGE_NAMES = { ko: '한국어', en: 'English' };

export function PageFooter({ shop }: { shop?: Shop }) {
  const { t, i18n } = useTranslation();
  const otherLanguage = i18n.language === 'ko' ? 'en' : 'ko';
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
        <Button
          variant="text"
          icon={globeOutline}
          lang={otherLanguage}
          onClick={() => selectLanguage(otherLanguage)}
        >
          {LANGUAGE_NAMES[otherLanguage]}
        </Button>
      </div>
    </footer>
  );
}
