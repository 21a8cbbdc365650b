import type { shopSetup as en } from '../en/shopSetup';

export const shopSetup: typeof en = {};
