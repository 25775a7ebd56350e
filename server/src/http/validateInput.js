import { createIdSchema } from '@wiama/common/schemas/fields.js';
import { object, ValidationError } from 'yup';
import { ApiError } from './ApiError.js';

function createValidationError(error) {
  const fields = {};
  for (const { path, message } of error.inner) {
    fields[path] ??= message;
  }
  const summary = Object.entries(fields).map(([path, code]) => `${path}: ${code}`);
  return new ApiError('validation_failed', `Invalid fields (${summary.join(', ')})`, fields);
}

/**
 * Returns `input` cast by the object `schema`, without unknown keys, or throws `validation_failed`.
 * `schemaContext` is passed to the schema's tests.
 */
export function validateInput(schema, input = {}, schemaContext) {
  if (input === null || typeof input !== 'object' || Array.isArray(input)) {
    throw new ApiError('validation_failed', 'The input must be a JSON object');
  }
  try {
    return schema.validateSync(input, {
      abortEarly: false,
      stripUnknown: true,
      disableStackTrace: true,
      context: schemaContext,
    });
  } catch (error) {
    if (error instanceof ValidationError) {
      throw createValidationError(error);
    }
    // yup throws a TypeError when it casts an object with a key such as `toString`.
    if (error instanceof TypeError) {
      throw new ApiError('validation_failed', `The input cannot be cast: ${error.message}`);
    }
    throw error;
  }
}

/** Returns the route parameter `name` as a lowercase UUID, or throws `validation_failed`. */
export function validateIdParameter(request, name) {
  return validateInput(object({ [name]: createIdSchema() }), request.params)[name];
}
