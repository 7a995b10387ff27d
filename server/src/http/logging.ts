import type { FastifyInstance, FastifyServerOptions } from 'fastify';
import { errorCode } from '../db/errors';

export interface LogStream {
  write(line: string): void;
}

const SLOW_MS = 1_000;

// Mail servers and sockets quote e-mail and IP addresses in their errors.
const ADDRESSES =
  /[^\s<>"(/]+@[\w.-]+|\b\d{1,3}(\.\d{1,3}){3}\b|[\da-f:]*::[\da-f:]*|([\da-f]{1,4}:){7}[\da-f]{1,4}/gi;

const withoutAddresses = (text: string): string =>
  text.slice(0, 4_000).replace(ADDRESSES, '[address]');

/** JSON lines that say what happened and never to whom. */
export function loggerOptions(stream: LogStream): FastifyServerOptions['logger'] {
  return {
    stream,
    serializers: {
      req: ({ method }) => ({ method }),
      err: (error) => ({
        type: error.name,
        code: errorCode(error),
        message: withoutAddresses(error.message),
        stack: withoutAddresses(error.stack ?? ''),
        ...(error.cause instanceof Error && { cause: withoutAddresses(error.cause.message) }),
      }),
    },
  };
}

/** Logs writes, refusals and slow requests. What residents look at is nobody's business. */
export function logRequests(server: FastifyInstance): void {
  server.addHook('onResponse', (request, reply, done) => {
    const { statusCode: status, elapsedTime } = reply;
    if (request.method !== 'GET' || status >= 400 || elapsedTime > SLOW_MS) {
      const route = request.routeOptions.url;
      request.log.info(
        { method: request.method, route, status, ms: Math.round(elapsedTime) },
        'Request',
      );
    }
    done();
  });
}
