import { channelConnections } from './channelConnections';
import { customers } from './customers';
import { menuItems } from './menuItems';
import { orders } from './orders';

/** Every synced collection. Increase CACHE_VERSION when adding one to a released app. */
export const collections = [menuItems, orders, customers, channelConnections];
