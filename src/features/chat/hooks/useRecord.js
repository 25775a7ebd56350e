import { Q } from '@nozbe/watermelondb';
import { useMemo } from 'react';
import { useRecords } from '../../../database/useRecords.js';
import { useChatClient } from '../ChatProvider.jsx';

/** Observes the record `id` of `tableName`. It is undefined while it is read, and null if absent. */
export function useRecord(tableName, id) {
  const { database } = useChatClient();
  const records = useRecords(
    useMemo(() => database.get(tableName).query(Q.where('id', id)), [database, id, tableName]),
  );
  return records && (records[0] ?? null);
}
