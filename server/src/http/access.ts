import { mayAccess, type Access } from '@pizza/core/accounts/access';
import { ApiError, NOT_ALLOWED } from '@pizza/core/api/api-error';
import type { FastifyInstance } from 'fastify';
import { viewerOf, type SessionServices } from '../accounts/session-carrier';
import type { Viewer } from '../accounts/sessions';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    /** Set on every route that is not open to guests. */
    viewer: Viewer | null;
  }
}

/** Checks access before a body is read. A route that names no rule is open to nobody. */
export function guardRoutes(api: FastifyInstance, services: SessionServices): void {
  api.decorateRequest('viewer', null);
  api.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    if (access === 'guest') return;
    request.viewer = await viewerOf(services, request);
    if (!request.viewer) throw new ApiError(401, 'Sign in to continue.');
    if (!access || !mayAccess(request.viewer, access)) throw new ApiError(403, NOT_ALLOWED);
  });
}
