import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { getConnectionConfig } from '@courier/server/database/database';
import pg from 'pg';

/** Listens on `port` of the loopback address, by default a free one. */
export async function startTcpServer(handleConnection = (socket) => socket.destroy(), port = 0) {
  const server = createServer(handleConnection).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return {
    port: server.address().port,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}

/** Returns a port that refuses connections. A client socket holds it, so that no server can take it. */
export async function reserveClosedPort() {
  const server = await startTcpServer((socket) => socket.resume());
  const client = connect({ host: '127.0.0.1', port: server.port });
  await once(client, 'connect');
  return {
    port: client.localPort,
    release() {
      client.end();
      return server.close();
    },
  };
}

/** Forwards to the PostgreSQL of `databaseUrl`. To its clients, `stop` then `start` is a restart. */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port } = new pg.Client(getConnectionConfig(databaseUrl));
  const upstreamAddress = host.startsWith('/')
    ? { path: `${host}/.s.PGSQL.${port}` }
    : { host, port };
  const sockets = new Set();

  function forwardBytes(source, destination) {
    sockets.add(source);
    source.pipe(destination);
    source.on('error', () => destination.destroy());
    source.on('close', () => sockets.delete(source));
  }

  function handleConnection(client) {
    const upstream = connect(upstreamAddress);
    forwardBytes(client, upstream);
    forwardBytes(upstream, client);
  }

  let server = await startTcpServer(handleConnection);
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${server.port}`;
  url.searchParams.delete('host');
  return {
    url: url.href,
    /** Keeps the open connections and stops forwarding on them, like a host that has vanished. */
    stall() {
      for (const socket of sockets) socket.unpipe();
    },
    async stop() {
      const closing = server.close();
      for (const socket of sockets) socket.destroy();
      await closing;
    },
    async start() {
      server = await startTcpServer(handleConnection, server.port);
    },
  };
}
