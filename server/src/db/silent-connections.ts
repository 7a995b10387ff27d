import type { Socket } from 'node:net';
import type { Pool, PoolClient } from 'pg';

const socketOf = (client: PoolClient): Socket => client.connection.stream as Socket;

/**
 * Drops a connection that is in use and has heard nothing for too long, which fails its query.
 * PostgreSQL cannot time a statement out for us once the network has gone silent.
 */
export function dropSilentConnections(pool: Pool, limitMs: number): void {
  const idle = new Set<PoolClient>();

  function onSilence(client: PoolClient): void {
    const { bytesRead } = socketOf(client);
    // Timers fire before sockets are read, so a busy thread may have the answer waiting.
    setImmediate(() => {
      if (idle.has(client) || socketOf(client).bytesRead > bytesRead) return;
      // The idle ones took the same route, and each would cost another request the same wait.
      for (const suspect of [client, ...idle]) socketOf(suspect).destroy();
    });
  }

  pool
    .on('acquire', (client) => idle.delete(client))
    .on('release', (_error, client) => idle.add(client))
    .on('remove', (client) => idle.delete(client))
    .on('connect', (client) => {
      const socket = socketOf(client);
      socket.setTimeout(limitMs).on('timeout', () => onSilence(client));
    });
}
