import { z } from 'zod';

import type { OrderForm, Shop } from '../../api/generated';
import type { OrderMessages } from '../cache/orderMessagesSlice';
import type { PickupDays } from '../cache/pickupDaysSlice';
import type { SyncedRecord } from '../cache/table';
import type { OutboxEntry } from '../outbox/commands';

/** Increase when a cached record changes shape. The cache is then discarded and fetched again. */
export const CACHE_VERSION = 1;
/** The outbox cannot be fetched again, so an increase needs a migration in `loadOutbox`. */
export const OUTBOX_VERSION = 1;

// Android cannot read a value above 2 MB. This length is at most 1.2 MB in UTF-8.
const MAX_VALUE_LENGTH = 400_000;

export const ACCOUNT_PREFIX = 'account/';
export const getAccountPrefix = (accountId: string) => `${ACCOUNT_PREFIX}${accountId}/`;
export const getCachePrefix = (accountId: string) => `${getAccountPrefix(accountId)}cache/`;
export const getOutboxPrefix = (accountId: string) => `${getAccountPrefix(accountId)}outbox/`;

export const checkpointSchema = z.object({
  cursor: z.string(),
  revision: z.int(),
  hasFirstSync: z.boolean(),
  /** Server time minus device time. */
  clockOffsetMs: z.number(),
});

export type Checkpoint = z.infer<typeof checkpointSchema>;

export interface StoredCache {
  checkpoint: Checkpoint;
  shop: Shop;
  orderForm: OrderForm | null;
  pickupDays?: PickupDays;
  orderMessages: OrderMessages[];
  records: Record<string, SyncedRecord[]>;
}

export interface StoredAccount {
  cache: StoredCache | null;
  outbox: OutboxEntry[];
}

/** Replaces an oversized value with one that fails validation, so that it is fetched again. */
export function serializeValue(version: number, data: unknown): string {
  const text = JSON.stringify({ version, data });
  return text.length <= MAX_VALUE_LENGTH ? text : JSON.stringify({ version, data: null });
}

/** Returns the unvalidated data of `text`. Throws unless it has `version`. */
export function readData(text: string | null, version: number): unknown {
  const value = JSON.parse(text ?? '');
  if (value.version !== version) {
    throw new Error(`stored value has version ${value.version}, expected ${version}`);
  }
  return value.data;
}

/** Throws unless `text` holds data of `version` that matches `schema`. */
export function parseValue<Data>(text: string | null, version: number, schema: z.ZodType<Data>) {
  return schema.parse(readData(text, version));
}

/** Parses `texts` as `parseValue` does, and skips those that are missing or invalid. */
export function parseValidValues<Data>(
  texts: (string | null)[],
  version: number,
  schema: z.ZodType<Data>,
): Data[] {
  return texts.flatMap(text => {
    try {
      return [parseValue(text, version, schema)];
    } catch {
      return [];
    }
  });
}
