// SQLSTATE 0800x is a connection exception, 25006 a read-only server, 53300 too many connections,
// 57014 a statement timeout, and 57P0x a shutdown or a termination.
const SQLSTATE_PATTERN = /^(0800\d|25006|53300|57014|57P0\d)$/;
const NETWORK_CODE_PATTERN =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)$/;
// pg gives its own errors no code.
const MESSAGE_PREFIXES = [
  'Connection terminated',
  'timeout exceeded when trying to connect',
  'Query read timeout',
  'Client has encountered a connection error',
  'Cannot use a pool after calling end',
];

// PgBouncer gives all its errors this code. PostgreSQL uses it for a wrong parameter count, and
// names the routine of each error.
function isPoolerError({ code, routine }) {
  return code === '08P01' && routine === undefined;
}

/**
 * Returns whether `error` reports a connection that is lost, refused, unresponsive or read-only, so
 * that a retry on a new one can succeed.
 */
export function isConnectionError(error) {
  return (
    SQLSTATE_PATTERN.test(error.code) ||
    NETWORK_CODE_PATTERN.test(error.code) ||
    MESSAGE_PREFIXES.some(prefix => error.message?.startsWith(prefix)) ||
    isPoolerError(error)
  );
}
