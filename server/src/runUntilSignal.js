import { describeError } from './describeError.js';

const SHUTDOWN_TIMEOUT_MS = 30_000;

function waitForSignal() {
  // The listeners stay attached, because npm forwards the terminal's SIGINT a second time.
  return new Promise(resolve => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  }).then(() => setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref());
}

/**
 * Runs the server that `startServer` resolves to, and closes it on SIGINT or SIGTERM. A signal
 * during start-up lets it finish first. A start-up failure prints one line and exits with status 1.
 */
export async function runUntilSignal(startServer) {
  const shutdownRequest = waitForSignal();
  let server;
  try {
    server = await startServer();
  } catch (error) {
    process.stderr.write(`${describeError(error)}\n`);
    process.exit(1);
  }
  await shutdownRequest;
  await server.close();
}
