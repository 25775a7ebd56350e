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
 * Observes the memoised `query` and returns its records as plain objects, or undefined until the
 * first result. An unchanged record keeps its object, so a memoised row does not render again.
 */
export function useRecords(query) {
  const [snapshots, setSnapshots] = useState();

  useEffect(() => {
    const columnNames = Object.keys(query.collection.schema.columns);
    const subscription = query.observeWithColumns(columnNames).subscribe(records => {
      setSnapshots(previousSnapshots => createSnapshots(records, previousSnapshots));
    });
    return () => subscription.unsubscribe();
  }, [query]);

  return snapshots;
}
