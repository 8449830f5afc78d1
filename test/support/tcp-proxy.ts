import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { getConnectionConfig } from '@courier/server/database/database';
import pg from 'pg';

/** Listens on a free port of the loopback address. */
export async function startTcpServer(handleConnection = (socket) => socket.destroy()) {
  const server = createServer(handleConnection).listen(0, '127.0.0.1');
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

/** Forwards to the PostgreSQL of `databaseUrl`. */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port } = new pg.Client(getConnectionConfig(databaseUrl));
  const upstreamAddress = host.startsWith('/')
    ? { path: `${host}/.s.PGSQL.${port}` }
    : { host, port };
  const sockets = new Set();
  let isAccepting = true;

  function forwardBytes(source, destination) {
    sockets.add(source);
    source.pipe(destination);
    source.on('error', () => destination.destroy());
    source.on('close', () => sockets.delete(source));
  }

  function handleConnection(client) {
    if (!isAccepting) return client.destroy();
    const upstream = connect(upstreamAddress);
    forwardBytes(client, upstream);
    forwardBytes(upstream, client);
  }

  /** Closes the open connections, and each new one until `acceptConnections` is called. */
  function cutConnections() {
    isAccepting = false;
    for (const socket of sockets) socket.destroy();
  }

  const server = await startTcpServer(handleConnection);
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${server.port}`;
  url.searchParams.delete('host');
  return {
    url: url.href,
    /** Keeps the open connections and stops forwarding on them, like a host that has vanished. */
    stall() {
      for (const socket of sockets) socket.unpipe();
    },
    cutConnections,
    acceptConnections: () => (isAccepting = true),
    close() {
      cutConnections();
      return server.close();
    },
  };
}
