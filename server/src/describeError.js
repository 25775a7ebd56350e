/** Returns one line about `error` and its causes, for an operator's terminal. */
export function describeError(error) {
  // A refused connection to a host with several addresses has a code and an empty message.
  const description = error.message || error.code;
  return error.cause instanceof Error
    ? `${description}: ${describeError(error.cause)}`
    : description;
}
