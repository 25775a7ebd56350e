import { pino } from 'pino';

/** Keeps the fields of `error` that hold no member data. pg puts row values in `detail`. */
export function serializeError(error) {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

/** Creates a JSON logger that writes to the `destination` stream, or to standard output. */
export function createLogger(level, destination) {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
