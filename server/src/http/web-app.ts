import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type { FastifyPluginAsync } from 'fastify';
import type { Settings } from '../settings';
import { notFound } from './refusals';

/** The host that a tile address such as https://{s}.example.org/{z}/{x}/{y}.png loads from. */
function tileSource(template: string): string {
  const [scheme, , host] = template.split('/');
  // A policy takes a wildcard only in place of whole labels at the start of a host.
  return `${scheme}//${host.replace(/^.*\{s\}[^.]*/, '*')}`;
}

/** Serves the built web app from a folder. Every screen's address gets the same page. */
export function webAppFrom(folder: string, { MAP_TILE_URL }: Settings): FastifyPluginAsync {
  return async (web) => {
    await web.register(helmet, {
      contentSecurityPolicy: {
        useDefaults: false,
        directives: {
          defaultSrc: ["'self'"],
          scriptSrc: ["'self'"],
          // React Native for Web and its font loader write their style sheets at run time.
          styleSrc: ["'self'", "'unsafe-inline'"],
          imgSrc: ["'self'", 'data:', ...(MAP_TILE_URL ? [tileSource(MAP_TILE_URL)] : [])],
          objectSrc: ["'none'"],
          baseUri: ["'none'"],
          formAction: ["'self'"],
          frameAncestors: ["'none'"],
        },
      },
      // OpenStreetMap's tile servers require a Referer. This policy sends them the origin alone.
      referrerPolicy: { policy: 'strict-origin-when-cross-origin' },
      // The server sets it on every reply, the API's included.
      strictTransportSecurity: false,
    });

    await web.register(staticFiles, {
      root: folder,
      wildcard: false,
      preCompressed: true,
      cacheControl: false,
      setHeaders(response, file) {
        const isNamedByContent = /[.-][\da-f]{32}[.@]/.test(file);
        const policy = isNamedByContent ? 'public, max-age=31536000, immutable' : 'no-cache';
        response.setHeader('cache-control', policy);
        response.setHeader('vary', 'accept-encoding');
      },
    });

    web.get('/*', { schema: { hide: true } }, (request, reply) => {
      const [path] = request.url.split('?');
      if (path.startsWith('/api/')) throw notFound('endpoint');
      if (path.includes('.')) throw notFound('file');
      return reply.sendFile('index.html');
    });
  };
}
