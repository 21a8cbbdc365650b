import { freeze } from '@reduxjs/toolkit';

const BUCKET_COUNT = 256;

export interface SyncedRecord {
  id: string;
  revision: number;
}

export type IndexKeysGetter = (record: SyncedRecord) => string[];

export interface Table {
  /**
   * Records by a hash of their id. An update copies one bucket instead of every record, and
   * each bucket is one stored value.
   */
  buckets: Record<string, Record<string, SyncedRecord>>;
  /** Record ids by index key. */
  index: Record<string, string[]>;
  /** Ids deleted since the app started, so that a late response cannot restore one. */
  deletedIds: Record<string, true>;
}

function getBucketKey(id: string): number {
  let hash = 0;
  for (let index = 0; index < id.length; index++) {
    hash = (hash * 31 + id.charCodeAt(index)) % BUCKET_COUNT;
  }
  return hash;
}

export function createTable(): Table {
  return { buckets: {}, index: {}, deletedIds: {} };
}

export function getRecord(table: Table, id: string): SyncedRecord | undefined {
  return table.buckets[getBucketKey(id)]?.[id];
}

export function deleteRecord(table: Table, id: string, getIndexKeys: IndexKeysGetter): void {
  const record = getRecord(table, id);
  if (!record) {
    return;
  }
  for (const key of getIndexKeys(record)) {
    table.index[key] = table.index[key].filter(indexedId => indexedId !== id);
  }
  delete table.buckets[getBucketKey(id)][id];
}

/** Inserts `record`, or replaces the cached copy if that has a lower revision. */
export function putRecord(table: Table, record: SyncedRecord, getIndexKeys: IndexKeysGetter): void {
  const bucketKey = getBucketKey(record.id);
  const cachedRecord: SyncedRecord | undefined = table.buckets[bucketKey]?.[record.id];
  if (record.revision <= (cachedRecord?.revision ?? -1) || table.deletedIds[record.id]) {
    return;
  }
  if (cachedRecord) {
    deleteRecord(table, record.id, getIndexKeys);
  }

  table.buckets[bucketKey] ??= {};
  // Immer does not traverse a frozen object, which spares it every nested value at launch.
  table.buckets[bucketKey][record.id] = freeze(record);
  for (const key of getIndexKeys(record)) {
    table.index[key] ??= [];
    table.index[key].push(record.id);
  }
}
