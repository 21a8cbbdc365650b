import type { drafts as en } from '../en/drafts';

export const drafts: typeof en = {};
