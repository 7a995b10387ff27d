import cookie from '@fastify/cookie';
import type { FastifyPluginAsync } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { accountRoutes } from './accounts/account-routes';
import { signInRoutes } from './accounts/sign-in-routes';
import { catalogRoutes } from './catalog/routes';
import { checkRoutes } from './checks/routes';
import { curationRoutes } from './curation/routes';
import { guardRoutes } from './http/access';
import { slowingFloods } from './http/floods';
import { describeRoutes, FILE_TYPE } from './http/openapi';
import { shedOverload } from './http/overload';
import { notFound } from './http/refusals';
import { routeOn } from './http/route';
import { importRoutes } from './imports/routes';
import type { SheetWorker } from './imports/sheet-worker';
import { moderationRoutes } from './moderation/routes';
import { ratingRoutes } from './ratings/routes';
import type { Services } from './services';

/** Every endpoint of the contract, and the OpenAPI document that describes them. */
export function apiOf(services: Services, sheetWorker: SheetWorker): FastifyPluginAsync {
  return async (api) => {
    api.setValidatorCompiler(validatorCompiler).setSerializerCompiler(serializerCompiler);
    // A form on another site can post text/plain, but neither of the types that remain.
    api.removeContentTypeParser('text/plain');
    api.addContentTypeParser(FILE_TYPE, { parseAs: 'buffer' }, (_, bytes, done) =>
      done(null, bytes),
    );
    api.addHook('onRequest', (_request, reply, done) => {
      reply.header('cache-control', 'no-store');
      reply.header('content-security-policy', "default-src 'none'; frame-ancestors 'none'");
      done();
    });
    await shedOverload(api, services);
    await api.register(cookie);
    await describeRoutes(api);
    guardRoutes(api, services);

    const route = routeOn(api);
    catalogRoutes(route, services);
    signInRoutes(slowingFloods(route), services);
    accountRoutes(route, services);
    ratingRoutes(route, services);
    checkRoutes(route, services);
    moderationRoutes(route, services);
    curationRoutes(route, services);
    importRoutes(route, services, sheetWorker);

    const open = { config: { access: 'guest' }, schema: { hide: true } } as const;
    api.get('/openapi.json', open, () => api.swagger());
    api.all('/*', open, () => Promise.reject(notFound('endpoint')));
  };
}
