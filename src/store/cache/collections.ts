import { channelConnections } from './channelConnections';
import { conversations } from './conversations';
import { customers } from './customers';
import { menuItems } from './menuItems';
import { orders } from './orders';
import { savedReplies } from './savedReplies';

/** Every synced collection. Increase CACHE_VERSION when adding one to a released app. */
export const collections = [
  menuItems,
  orders,
  customers,
  channelConnections,
  conversations,
  savedReplies,
];
