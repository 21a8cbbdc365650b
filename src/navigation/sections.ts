import type { IconName } from '../components/Icon';
import type { SectionName } from './routes';

export const SECTION_ICONS: Record<SectionName, { active: IconName; inactive: IconName }> = {
  Dashboard: { active: 'calendar', inactive: 'calendar-outline' },
  Inbox: { active: 'chatbubbles', inactive: 'chatbubbles-outline' },
  Orders: { active: 'receipt', inactive: 'receipt-outline' },
  Menu: { active: 'ice-cream', inactive: 'ice-cream-outline' },
  OrderForm: { active: 'document-text', inactive: 'document-text-outline' },
  Messages: { active: 'notifications', inactive: 'notifications-outline' },
  Settings: { active: 'settings', inactive: 'settings-outline' },
  More: { active: 'ellipsis-horizontal', inactive: 'ellipsis-horizontal-outline' },
};

export const SECTIONS_UNDER_MORE = ['OrderForm', 'Messages', 'Settings'] as const;

/** Tests whether a phone lists the section under More instead of giving it a tab. */
export function isUnderMore(name: string): boolean {
  return SECTIONS_UNDER_MORE.some(section => section === name);
}
