import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/** Starts a loopback TCP proxy to `databaseUrl`, so that a test can take PostgreSQL away from one server alone. */
export async function startDatabaseProxy(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set();
  const proxy = createServer((socket) => {
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const { port } = proxy.address();
  url.host = `127.0.0.1:${port}`;
  return {
    url: url.href,
    stopListening() {
      proxy.close();
      for (const socket of sockets) socket.destroy();
    },
    resumeListening: () => once(proxy.listen(port, '127.0.0.1'), 'listening'),
  };
}
