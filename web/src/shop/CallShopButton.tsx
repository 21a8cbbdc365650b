import { callOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';

import { formatPhone, toNationalDigits } from '../../../src/domain/phone';
import { LinkButton } from '../components/Button';

export function CallShopButton({ phone }: { phone: string }) {
  const { t } = useTranslation();
  return (
    <LinkButton variant="pill" icon={callOutline} href={`tel:${toNationalDigits(phone)}`}>
      {t('shop.call', { phone: formatPhone(phone) })}
    </LinkButton>
  );
}
