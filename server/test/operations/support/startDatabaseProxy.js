import { once } from 'node:events';
import net from 'node:net';
import pg from 'pg';

function connectToDatabase(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  return net.connect(host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port });
}

/**
 * Starts a TCP proxy to `databaseUrl`. While it is paused, connections open and stay open but get
 * no answer, as with a stopped PostgreSQL process.
 */
export async function startDatabaseProxy(databaseUrl) {
  const clientSockets = new Set();
  let isPaused = false;
  const proxy = net.createServer(clientSocket => {
    const databaseSocket = connectToDatabase(databaseUrl);
    clientSockets.add(clientSocket);
    clientSocket.on('error', () => databaseSocket.destroy());
    databaseSocket.on('error', () => clientSocket.destroy());
    clientSocket.pipe(databaseSocket).pipe(clientSocket);
    if (isPaused) {
      clientSocket.cork();
    }
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${proxy.address().port}`;
  proxyUrl.searchParams.delete('host');
  return {
    databaseUrl: proxyUrl.href,
    pause() {
      isPaused = true;
      clientSockets.forEach(socket => socket.cork());
    },
    resume() {
      isPaused = false;
      clientSockets.forEach(socket => socket.uncork());
    },
    close: () => proxy.close(),
  };
}
