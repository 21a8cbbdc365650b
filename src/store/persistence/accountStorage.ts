import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

import type { OrderForm, Shop } from '../../api/generated';
import type { KeyValueStorage } from '../../services';
import { collections } from '../cache/collections';
import { orderMessagesSchema, type OrderMessages } from '../cache/orderMessagesSlice';
import { pickupDaysSchema } from '../cache/pickupDaysSlice';
import type { SyncedRecord } from '../cache/table';
import { outboxEntrySchema, type OutboxEntry } from '../outbox/commands';
import {
  ACCOUNT_PREFIX,
  CACHE_VERSION,
  checkpointSchema,
  getAccountPrefix,
  getCachePrefix,
  getOutboxPrefix,
  OUTBOX_VERSION,
  parseValidValues,
  parseValue,
  readData,
  type StoredAccount,
  type StoredCache,
} from './storedFormat';

const DEVICE_ID_KEY = 'deviceId';

const shopSchema = z.looseObject({ name: z.string(), slug: z.string(), hours: z.looseObject({}) });
const orderFormSchema = z.looseObject({ blocks: z.array(z.looseObject({})) }).nullable();

async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
}

/** Validates the records in place; parsing with a schema would copy every one at launch. */
function parseBucket(
  text: string | null,
  isValidRecord: (record: unknown) => record is SyncedRecord,
) {
  const bucket = readData(text, CACHE_VERSION);
  const records = typeof bucket === 'object' && bucket !== null ? Object.values(bucket) : null;
  if (!records?.every(isValidRecord)) {
    throw new Error('stored bucket is not an object of valid records');
  }
  return records;
}

async function readCache(storage: KeyValueStorage, prefix: string): Promise<StoredCache> {
  const values = await storage.getMany(await listKeys(storage, prefix));
  const keys = Object.keys(values);
  const listValues = (name: string) => {
    const keyPrefix = `${prefix}${name}/`;
    return keys.filter(key => key.startsWith(keyPrefix)).map(key => values[key]);
  };
  const records: StoredCache['records'] = {};
  for (const { name, isValidRecord } of collections) {
    records[name] = listValues(name).flatMap(text => parseBucket(text, isValidRecord));
  }
  const readValue = <Data>(key: string, schema: z.ZodType<Data>) =>
    parseValue(values[prefix + key], CACHE_VERSION, schema);
  return {
    checkpoint: readValue('checkpoint', checkpointSchema),
    shop: readValue('shop', shopSchema) as Shop,
    orderForm: readValue('orderForm', orderFormSchema) as OrderForm | null,
    // These do not depend on the cursor, so a missing or invalid one leaves the rest usable.
    pickupDays: parseValidValues(
      [values[`${prefix}pickupDays`]],
      CACHE_VERSION,
      pickupDaysSchema,
    )[0],
    orderMessages: parseValidValues(
      listValues('orderMessages'),
      CACHE_VERSION,
      orderMessagesSchema,
    ) as OrderMessages[],
    records,
  };
}

/** One invalid value discards the whole cache, because the cursor is only valid with all of it. */
async function loadCache(storage: KeyValueStorage, accountId: string): Promise<StoredCache | null> {
  const prefix = getCachePrefix(accountId);
  try {
    return await readCache(storage, prefix);
  } catch {
    await storage.removeMany(await listKeys(storage, prefix));
    return null;
  }
}

/** An invalid entry is skipped but stays stored, for a version of the app that can read it. */
async function loadOutbox(storage: KeyValueStorage, accountId: string): Promise<OutboxEntry[]> {
  const values = await storage.getMany(await listKeys(storage, getOutboxPrefix(accountId)));
  return parseValidValues(Object.values(values), OUTBOX_VERSION, outboxEntrySchema).sort(
    (first, second) => first.sequence - second.sequence,
  );
}

/** Never rejects: without readable storage the app still works online. */
export async function loadAccount(
  storage: KeyValueStorage,
  accountId: string,
): Promise<StoredAccount> {
  const [cache, outbox] = await Promise.all([
    loadCache(storage, accountId).catch(() => null),
    loadOutbox(storage, accountId).catch(() => []),
  ]);
  return { cache, outbox };
}

/** Returns the id by which the server tells this device's commands from another writer's. */
export async function loadDeviceId(storage: KeyValueStorage): Promise<string> {
  const storedId = await storage.getItem(DEVICE_ID_KEY).catch(() => null);
  const deviceId = storedId ?? createUuid();
  if (!storedId) {
    await Promise.allSettled([storage.setItem(DEVICE_ID_KEY, deviceId)]);
  }
  return deviceId;
}

export async function eraseAccount(storage: KeyValueStorage, accountId: string): Promise<void> {
  await storage.removeMany(await listKeys(storage, getAccountPrefix(accountId)));
}

/** Erases the caches left by expired sessions. Their outboxes wait for their owners to return. */
export async function eraseOtherCaches(storage: KeyValueStorage, accountId: string): Promise<void> {
  const keys = await listKeys(storage, ACCOUNT_PREFIX);
  await storage.removeMany(
    keys.filter(key => key.includes('/cache/') && !key.startsWith(getAccountPrefix(accountId))),
  );
}
