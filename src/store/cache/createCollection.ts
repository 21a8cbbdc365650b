import {
  createReducer,
  createSelector,
  type ActionReducerMapBuilder,
  type Reducer,
} from '@reduxjs/toolkit';
import { z } from 'zod';

import type { Changes } from '../../api/generated';
import { sessionStarted } from '../session/sessionSlice';
import { changesReceived, realtimeEventReceived } from '../sync/syncSlice';
import {
  createTable,
  deleteRecord,
  getRecord,
  putRecord,
  type IndexKeysGetter,
  type SyncedRecord,
  type Table,
} from './table';

/** The record lists in the response of `GET /changes`. */
export type CollectionName = Exclude<
  { [Key in keyof Changes]: Changes[Key] extends SyncedRecord[] ? Key : never }[keyof Changes],
  'deletions' | undefined
>;
type RecordOf<Name extends CollectionName> = Changes[Name][number];

interface CollectionWriter<Item> {
  upsert(table: Table, records: Item[]): void;
  /** Drops the cached copy of a record that still exists on the server. */
  evict(table: Table, id: string): void;
  /** Drops a record that the server deleted. */
  remove(table: Table, id: string): void;
}

interface CollectionOptions<Item> {
  /** Socket events whose payload is one full record. */
  events?: string[];
  /** Fields to validate in stored records, besides `id` and `revision`. */
  storedFields?: z.ZodRawShape;
  /** Keys under which `selectByIndexKey` finds a record. */
  getIndexKeys?: (record: Item) => string[];
  /** Adds the cases that copy request results into the collection. */
  addResultCases?: (
    builder: ActionReducerMapBuilder<Table>,
    writer: CollectionWriter<Item>,
  ) => void;
}

interface CollectionsState {
  collections: Record<string, Table>;
}

/** Defines a collection of records that is synced with the server and stored on the device. */
export function createCollection<Name extends CollectionName>(
  name: Name,
  { events = [], storedFields, getIndexKeys, addResultCases }: CollectionOptions<RecordOf<Name>>,
) {
  type Item = RecordOf<Name>;
  const getKeys = (getIndexKeys ?? (() => [])) as IndexKeysGetter;
  const fieldsSchema = z.object({ id: z.string(), revision: z.number(), ...storedFields });

  const upsert = (table: Table, records: SyncedRecord[]) =>
    records.forEach(record => putRecord(table, record, getKeys));
  const evict = (table: Table, id: string) => deleteRecord(table, id, getKeys);
  const remove = (table: Table, id: string) => {
    evict(table, id);
    table.deletedIds[id] = true;
  };

  const reducer: Reducer<Table> = createReducer(createTable(), builder => {
    builder
      .addCase(sessionStarted, (_table, { payload }) => {
        const table = createTable();
        upsert(table, payload.cache?.records[name] ?? []);
        return table;
      })
      .addCase(changesReceived, (currentTable, { payload: { changes } }) => {
        const table = changes.isReset ? createTable() : currentTable;
        upsert(table, changes[name]);
        changes.deletions
          .filter(deletion => deletion.collection === name)
          .forEach(deletion => remove(table, deletion.id));
        return table;
      })
      .addCase(realtimeEventReceived, (table, { payload }) => {
        if (events.includes(payload.name)) {
          upsert(table, [payload.data as Item]);
        }
      });
    addResultCases?.(builder, { upsert, evict, remove });
  });

  const selectTable = (state: CollectionsState) => state.collections[name];
  const selectById = (state: CollectionsState, id: string) =>
    getRecord(selectTable(state), id) as Item | undefined;

  return {
    name,
    reducer,
    isValidRecord: (record: unknown): record is SyncedRecord => z.validate(fieldsSchema, record),
    selectById,
    /** Returns every record, in no particular order. Memoized. */
    selectAll: createSelector(
      (state: CollectionsState) => selectTable(state).buckets,
      buckets => Object.values(buckets).flatMap(bucket => Object.values(bucket)) as Item[],
    ),
    /** Returns the records under an index key. Memoized until the collection changes. */
    selectByIndexKey: createSelector(
      [selectTable, (_state: CollectionsState, key: string) => key],
      (table, key) => (table.index[key] ?? []).map(id => getRecord(table, id) as Item),
    ),
  };
}
