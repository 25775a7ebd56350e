import { json } from '@nozbe/watermelondb/decorators/index.js';

/** A JSON field whose value keeps its identity until the column changes. */
export function createJsonField(columnName, defaultValue = null) {
  return json(columnName, value => value ?? defaultValue, { memo: true });
}

/**
 * Applies a WatermelonDB decorator to each field of `modelClass`. Node has no decorator syntax, and
 * the delivery test runs the models there.
 */
export function defineFields(modelClass, decoratorsByField) {
  const { prototype } = modelClass;
  modelClass.fieldNames = Object.keys(decoratorsByField);
  for (const [fieldName, decorateField] of Object.entries(decoratorsByField)) {
    Object.defineProperty(prototype, fieldName, decorateField(prototype, fieldName, null));
  }
}
