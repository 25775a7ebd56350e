import { useEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';

function createSnapshots(records, previousSnapshots = []) {
  const previousById = new Map(previousSnapshots.map(snapshot => [snapshot.id, snapshot]));
  return records.map(record => {
    // A model's decorated fields are the accessors of its prototype.
    const fieldNames = ['id', ...Object.keys(Object.getPrototypeOf(record))];
    const snapshot = Object.fromEntries(fieldNames.map(name => [name, record[name]]));
    const previousSnapshot = previousById.get(record.id);
    return shallow(snapshot, previousSnapshot) ? previousSnapshot : snapshot;
  });
}

/**
 * Observes the memoised `query` and returns `{query, records}`, or undefined until the first result.
 * After `query` changes, the previous result stays until the new one arrives.
 */
export function useQueryResult(query) {
  const [result, setResult] = useState();

  useEffect(() => {
    const columnNames = Object.keys(query.collection.schema.columns);
    const subscription = query.observeWithColumns(columnNames).subscribe(records => {
      setResult(previous => ({ query, records: createSnapshots(records, previous?.records) }));
    });
    return () => subscription.unsubscribe();
  }, [query]);

  return result;
}

/**
 * Returns the records of useQueryResult, as plain objects. An unchanged record keeps its object, so
 * a memoised row does not render again.
 */
export function useRecords(query) {
  return useQueryResult(query)?.records;
}
