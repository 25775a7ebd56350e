// SQLSTATE 0800x is a connection exception, 57P0x a shutdown or a termination, and 53300 too many
// connections. The rest are Node's network errors.
const CODE_PATTERN =
  /^(0800\d|57P0\d|53300|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN)$/;
// pg gives its own errors no code.
const MESSAGE_PREFIXES = [
  'Connection terminated',
  'timeout exceeded when trying to connect',
  'Client has encountered a connection error',
  'Cannot use a pool after calling end',
];

/** Returns whether `error` reports a lost or refused connection, so that a retry can succeed. */
export function isConnectionError({ code, message }) {
  return CODE_PATTERN.test(code) || MESSAGE_PREFIXES.some(prefix => message?.startsWith(prefix));
}
