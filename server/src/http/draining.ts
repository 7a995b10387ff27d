import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';

const SWEEP_MS = 50;

/**
 * Lets a stop wait for requests and for nothing else. Left to itself, Node also waits for a
 * connection that is kept alive after its last reply, or that was opened ahead and never used.
 */
export function drainOnClose(server: FastifyInstance): void {
  const http = server.server;
  const sockets = new Set<Socket>();
  http.on('connection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });

  function sweep(): void {
    http.closeIdleConnections();
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
    if (sockets.size > 0) setTimeout(sweep, SWEEP_MS).unref();
  }

  server.addHook('preClose', (done) => {
    setTimeout(sweep, SWEEP_MS).unref();
    done();
  });
}
