import { Q } from '@nozbe/watermelondb';

/** Resolves to the record `id` of `collection`, or undefined. `collection.find` would reject. */
export async function findRecord(collection, id) {
  const [record] = await collection.query(Q.where('id', id)).fetch();
  return record;
}

/** Prepares the assignment of `values` to `record`, for `database.batch`. */
export function prepareChanges(record, values) {
  return record.prepareUpdate(() => Object.assign(record, values));
}

/** Assigns `values` to `record`. It must run inside a writer. */
export function updateRecord(record, values) {
  return record.update(() => Object.assign(record, values));
}
