import { pino } from 'pino';

/** Keeps the fields of `error` that hold no member data. pg puts row values in `detail`. */
export function serializeError(error) {
  const { name, code, message, stack, cause } = error;
  return {
    type: name,
    code,
    message,
    stack,
    cause: cause instanceof Error ? serializeError(cause) : undefined,
  };
}

/** Creates a JSON logger that writes to the `destination` stream, or to standard output. */
export function createLogger(level, destination) {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
