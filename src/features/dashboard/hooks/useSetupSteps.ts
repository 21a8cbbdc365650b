import { useTranslation } from 'react-i18next';

import { countDaysBetween, getSeoulDate } from '../../../domain/seoulTime';
import { useCopyText } from '../../../hooks/useCopyText';
import { openSection } from '../../../navigation/openSection';
import {
  selectHasOrders,
  selectMenuItems,
  useAppSelector,
  useShop,
  useToday,
} from '../../../store';
import { useChannelConnections } from '../../channels/hooks/useChannelConnections';
import { useOpenChannelSettings } from '../../channels/hooks/useOpenChannelSettings';
import { NEW_ITEM_ID } from '../../menu/components/MenuList';
import { useHasCopiedFormLink } from './useHasCopiedFormLink';

const NEW_SHOP_DAY_COUNT = 14;

export interface SetupStep {
  name: 'menu' | 'bank' | 'share' | 'channel';
  isDone: boolean;
  start(): void;
}

/** Returns the steps of a new shop, or null once they are done or the shop is established. */
export function useSetupSteps(): SetupStep[] | null {
  const { t } = useTranslation('dashboard');
  const shop = useShop();
  const copyText = useCopyText();
  const openChannelSettings = useOpenChannelSettings();
  const shopAgeDays = countDaysBetween(getSeoulDate(shop.createdAt), useToday());
  const hasMenu = useAppSelector(selectMenuItems).length > 0;
  const hasOrders = useAppSelector(selectHasOrders);
  const [hasCopiedLink, markLinkCopied] = useHasCopiedFormLink();
  const hasChannel = useChannelConnections().some(({ status }) => status !== 'disconnected');

  const steps: SetupStep[] = [
    {
      name: 'menu',
      isDone: hasMenu,
      start: () => openSection('Menu', { selectedId: hasMenu ? undefined : NEW_ITEM_ID }),
    },
    {
      name: 'bank',
      isDone: shop.bankInfo !== '',
      start: () => openSection('Settings', { selectedId: 'bank' }),
    },
    {
      name: 'share',
      isDone: hasCopiedLink || hasOrders,
      start: async () => {
        if (await copyText(shop.formUrl, t('checklist.linkCopied'))) {
          markLinkCopied();
        }
      },
    },
    { name: 'channel', isDone: hasChannel, start: openChannelSettings },
  ];
  const isEstablished = hasOrders && shopAgeDays > NEW_SHOP_DAY_COUNT;
  return isEstablished || steps.every(step => step.isDone) ? null : steps;
}
