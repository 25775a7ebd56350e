const SHUTDOWN_TIMEOUT_MS = 30_000;

/**
 * Runs the server that `startServer` resolves to, and closes it on SIGINT or SIGTERM. A start-up
 * failure is printed as one line and exits with status 1.
 */
export async function runUntilSignal(startServer) {
  let server;
  try {
    server = await startServer();
  } catch (error) {
    process.stderr.write(`${error.message}\n`);
    process.exit(1);
  }
  // The listeners stay attached, because npm forwards the terminal's SIGINT a second time.
  await new Promise(resolve => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
  setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
  await server.close();
}
