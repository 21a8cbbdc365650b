import type { availability as en } from '../en/availability';

export const availability: typeof en = {};
