import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

export interface DatabaseProxy {
  url: string;
  /** Closes every connection and refuses new ones, as a stopped PostgreSQL server does. */
  stop(): void;
  restart(): Promise<unknown>;
}

export async function startDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
  const { hostname, port: databasePort } = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  const server = createServer(socket => {
    sockets.add(socket);
    pipeline(socket, connect(Number(databasePort || 5432), hostname), socket, () =>
      sockets.delete(socket),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { address, port } = server.address() as AddressInfo;
  return {
    url: Object.assign(new URL(databaseUrl), { host: `${address}:${port}` }).href,
    stop() {
      server.close();
      for (const socket of sockets) socket.destroy();
    },
    restart: () => once(server.listen(port, address), 'listening'),
  };
}
