import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import {
  selectIsOnline,
  selectIsStorageFailing,
  selectPendingCount,
  useAppSelector,
} from '../../../store';

export function OfflineBanner() {
  const { t } = useTranslation('sync');
  const isOnline = useAppSelector(selectIsOnline);
  const isStorageFailing = useAppSelector(selectIsStorageFailing);
  const count = useAppSelector(selectPendingCount);

  return (
    <>
      {!isOnline && (
        <Banner
          icon="cloud-offline-outline"
          message={count > 0 ? t('pendingBanner', { count }) : t('offlineBanner')}
        />
      )}
      {isStorageFailing && <Banner tone="warning" message={t('storageBanner')} />}
    </>
  );
}
