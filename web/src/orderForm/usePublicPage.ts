import { useCallback, useEffect, useRef, useState } from 'react';

import { fetchPublicPage } from '../api';
import type { PublicPage } from '../types';
import { listDateLimitedItemIds } from './cart';
import type { Line } from './draft';

/** Holds the shop's menu, form and availability, with the availability narrowed to `lines`. */
export function usePublicPage(initialPage: PublicPage, lines: Line[]) {
  const [page, setPage] = useState(initialPage);
  const itemIdList = listDateLimitedItemIds(page, lines).join();
  const requestedItemIdList = useRef('');

  /** Resolves with null after a failure. The server still checks the order when it is placed. */
  const refreshPage = useCallback(async () => {
    requestedItemIdList.current = itemIdList;
    const itemIds = itemIdList.split(',').filter(Boolean);
    const currentPage = await fetchPublicPage(initialPage.shop.slug, itemIds).catch(() => null);
    if (currentPage && requestedItemIdList.current === itemIdList) {
      setPage(currentPage);
    }
    return currentPage;
  }, [initialPage.shop.slug, itemIdList]);

  useEffect(() => {
    if (requestedItemIdList.current !== itemIdList) {
      refreshPage();
    }
  }, [itemIdList, refreshPage]);

  return { page, refreshPage };
}
