import type { Socket } from 'node:net';
import type { Pool, PoolClient } from 'pg';

const socketOf = (client: PoolClient): Socket => client.connection.stream as Socket;

/**
 * Drops a connection that is in use and has heard nothing for too long, which fails its query.
 * PostgreSQL cannot time a statement out for us once the network has gone silent.
 */
export function dropSilentConnections(pool: Pool, limitMs: number): void {
  const idle = new Set<PoolClient>();
  const lastReleases = new Map<PoolClient, { at: number; bytesRead: number }>();

  /** The others took the same route, and each would cost a request the same wait. */
  function dropThoseQuietSince(moment: number): void {
    for (const [client, { at, bytesRead }] of lastReleases) {
      if (at < moment && socketOf(client).bytesRead === bytesRead) socketOf(client).destroy();
    }
  }

  function onSilence(client: PoolClient): void {
    const socket = socketOf(client);
    const { bytesRead } = socket;
    // Timers fire before sockets are read, so a busy thread may have the answer waiting.
    setImmediate(() => {
      if (idle.has(client) || socket.bytesRead > bytesRead) return;
      socket.destroy();
      dropThoseQuietSince(performance.now() - limitMs / 2);
    });
  }

  pool
    .on('connect', (client) => {
      const socket = socketOf(client);
      socket.setTimeout(limitMs).on('timeout', () => onSilence(client));
    })
    .on('acquire', (client) => idle.delete(client))
    .on('release', (_error, client) => {
      idle.add(client);
      lastReleases.set(client, { at: performance.now(), bytesRead: socketOf(client).bytesRead });
    })
    .on('remove', (client) => {
      idle.delete(client);
      lastReleases.delete(client);
    });
}
