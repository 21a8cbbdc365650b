import { useTranslation } from 'react-i18next';

import type { Order } from '../../../api/generated';
import { Banner } from '../../../components/Banner';
import { formatSeoulDateTime } from '../../../domain/dateFormat';
import { useLanguage } from '../../../i18n';
import { openConversation } from '../../../navigation/openSection';
import { useServices } from '../../../services';
import {
  changeReplyDraft,
  selectConversationIdForOrder,
  selectReplyDraft,
  useAppDispatch,
  useAppSelector,
  useShop,
} from '../../../store';

interface PickupChangeOfferProps {
  order: Order;
  previousPickupAt: string;
}

/** A reminder is sent only once, so a later change of the pickup time is the owner's to announce. */
export function PickupChangeOffer({ order, previousPickupAt }: PickupChangeOfferProps) {
  const { t } = useTranslation('messages');
  const language = useLanguage();
  const { shareSheet } = useServices();
  const shop = useShop();
  const dispatch = useAppDispatch();
  const conversationId = useAppSelector(state => selectConversationIdForOrder(state, order));
  const draft = useAppSelector(state => selectReplyDraft(state, conversationId ?? ''));

  const text = t('order.pickupMovedText', {
    lng: shop.language,
    customerName: order.customerName,
    shopName: shop.name,
    pickupAt: formatSeoulDateTime(order.pickupAt, shop.language),
  });

  const openChat = (id: string) => {
    if (!draft.includes(text)) {
      dispatch(changeReplyDraft(id, draft ? `${draft}\n${text}` : text));
    }
    openConversation(id);
  };

  return (
    <Banner
      isInset
      tone="warning"
      title={t('order.pickupMovedTitle')}
      message={t('order.pickupMoved', {
        pickupAt: formatSeoulDateTime(previousPickupAt, language),
      })}
      action={
        conversationId
          ? { label: t('order.tellInChat'), onPress: () => openChat(conversationId) }
          : { label: t('order.tellCustomer'), onPress: () => shareSheet.shareText(text) }
      }
    />
  );
}
