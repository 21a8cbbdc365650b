import { calendarClearOutline, iceCreamOutline, pauseCircleOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../components/EmptyState';
import { CallShopButton } from '../shop/CallShopButton';
import { PageFooter } from '../shop/PageFooter';
import { ShopCard } from '../shop/ShopCard';
import { ShopHeader } from '../shop/ShopHeader';
import type { PublicPage } from '../types';

const ICONS = {
  paused: pauseCircleOutline,
  emptyMenu: iceCreamOutline,
  noFreeDates: calendarClearOutline,
};

type Reason = keyof typeof ICONS;

/** Free dates come from `initialPage`, whose availability no cart has narrowed. */
export function getUnavailableReason(page: PublicPage, initialPage: PublicPage): Reason | null {
  if (page.form.isPaused) {
    return 'paused';
  }
  if (page.menuItems.length === 0) {
    return 'emptyMenu';
  }
  return initialPage.availability.some(day => day.status === 'open') ? null : 'noFreeDates';
}

export function UnavailablePage({ page, reason }: { page: PublicPage; reason: Reason }) {
  const { t } = useTranslation();
  const { shop, form } = page;
  return (
    <>
      <ShopHeader name={shop.name} photoUrl={shop.thumbnailUrl} />
      <main className="column">
        <EmptyState
          icon={ICONS[reason]}
          title={t(`${reason}.title`)}
          message={(reason === 'paused' && form.pauseNotice) || t(`${reason}.message`)}
        >
          <CallShopButton phone={shop.phone} />
        </EmptyState>
        <ShopCard shop={shop} />
      </main>
      <PageFooter shop={shop} />
    </>
  );
}
