import { useTranslation } from 'react-i18next';

import { useLazyListPickupDaysQuery, type Conversation } from '../../../api/generated';
import { addDays } from '../../../domain/seoulTime';
import { getErrorMessage } from '../../../i18n';
import { useShop, useToday } from '../../../store';
import { BOOKING_WINDOW_DAYS } from '../../availability/hooks/useOpenDays';
import {
  fillPlaceholders,
  formatFreeDates,
  getFormLink,
  listPlaceholders,
} from '../savedReplyText';
import { useChatCustomer } from './useChatCustomer';

type FillResult = { text: string } | { error: string };

/** Returns a function that fills a saved reply's placeholders for `conversation`. */
export function useFillSavedReply(conversation: Conversation) {
  const { t } = useTranslation('inbox');
  const shop = useShop();
  const today = useToday();
  const { name: customerName } = useChatCustomer(conversation);
  const [listPickupDays] = useLazyListPickupDaysQuery();

  return async (body: string): Promise<FillResult> => {
    const placeholders = listPlaceholders(body);
    if (placeholders.includes('bankInfo') && shop.bankInfo === '') {
      return { error: t('savedReplies.noBankInfo') };
    }

    let nextPickupDates = '';
    if (placeholders.includes('nextPickupDates')) {
      const days = await listPickupDays({ from: today, to: addDays(today, BOOKING_WINDOW_DAYS) });
      if (!days.isSuccess) {
        return { error: getErrorMessage(days.error) };
      }
      nextPickupDates = formatFreeDates(days.data.items, shop.language);
      if (nextPickupDates === '') {
        return { error: t('savedReplies.noFreeDates') };
      }
    }

    const formLink = getFormLink(shop, conversation);
    const values = { nextPickupDates, formLink, bankInfo: shop.bankInfo, customerName };
    return { text: fillPlaceholders(body, name => values[name]) };
  };
}
