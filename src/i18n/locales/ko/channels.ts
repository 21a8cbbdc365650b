import type { channels as en } from '../en/channels';

export const channels: typeof en = {};
