import { receiptOutline, storefrontOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './components/EmptyState';
import { ShopHeader } from './shop/ShopHeader';
import { PageFooter } from './shop/PageFooter';

const ICONS = { shopNotFound: storefrontOutline, orderNotFound: receiptOutline };

export function NotFoundPage({ view }: { view: keyof typeof ICONS }) {
  const { t } = useTranslation();
  return (
    <>
      <ShopHeader name={t('common.productName')} />
      <main className="column">
        <EmptyState icon={ICONS[view]} title={t(`${view}.title`)} message={t(`${view}.message`)} />
      </main>
      <PageFooter />
    </>
  );
}
