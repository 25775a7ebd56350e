import { createIdSchema } from '@wiama/common/schemas/fields.js';
import { object, ValidationError } from 'yup';
import { ApiError } from './ApiError.js';

// yup converts a value of the wrong type to a string recursively, which can overflow the stack.
const MAX_NESTING_DEPTH = 8;

function exceedsDepth(value, maxDepth) {
  if (value === null || typeof value !== 'object') {
    return false;
  }
  return maxDepth === 0 || Object.values(value).some(child => exceedsDepth(child, maxDepth - 1));
}

function getJsonType(value) {
  if (value === null) {
    return 'null';
  }
  return Array.isArray(value) ? 'array' : typeof value;
}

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
  const inputType = getJsonType(input);
  if (inputType !== 'object') {
    throw new ApiError('validation_failed', `input must be a JSON object, received ${inputType}`);
  }
  if (exceedsDepth(input, MAX_NESTING_DEPTH)) {
    throw new ApiError(
      'validation_failed',
      `The input has over ${MAX_NESTING_DEPTH} nested levels`,
    );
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
