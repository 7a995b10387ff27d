import type { CookieSerializeOptions } from '@fastify/cookie';
import { ApiError, NOT_ALLOWED } from '@pizza/core/api/api-error';
import { APP_HEADER } from '@pizza/core/api/client';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Settings } from '../settings';
import { findViewer, SESSION_LIMIT_MS, type SessionStore, type Viewer } from './sessions';

type Site = Pick<Settings, 'PUBLIC_URL'>;

export interface SessionServices extends SessionStore {
  settings: Site;
}

function sessionCookie({ PUBLIC_URL }: Site): {
  name: string;
  options: CookieSerializeOptions;
} {
  const secure = PUBLIC_URL.startsWith('https:');
  return {
    name: secure ? '__Host-session' : 'session',
    options: { secure, httpOnly: true, sameSite: 'strict', path: '/' },
  };
}

function mayBeForged({ method, headers }: FastifyRequest): boolean {
  if (method === 'GET' || method === 'HEAD') return false;
  return !headers[APP_HEADER] || (headers['sec-fetch-site'] ?? 'same-origin') !== 'same-origin';
}

/** The session token of a request: a bearer token from a phone or script, or a browser's cookie. */
export function tokenOf(settings: Site, request: FastifyRequest): string | undefined {
  const bearer = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (bearer) return bearer;
  const cookie = request.cookies[sessionCookie(settings).name];
  if (cookie && mayBeForged(request)) throw new ApiError(403, NOT_ALLOWED);
  return cookie;
}

export async function viewerOf(
  services: SessionServices,
  request: FastifyRequest,
): Promise<Viewer | null> {
  const token = tokenOf(services.settings, request);
  return token ? findViewer(services, token) : null;
}

export function setSessionCookie(settings: Site, reply: FastifyReply, token: string): void {
  const { name, options } = sessionCookie(settings);
  reply.setCookie(name, token, { ...options, maxAge: SESSION_LIMIT_MS / 1_000 });
}

export function clearSessionCookie(settings: Site, reply: FastifyReply): void {
  const { name, options } = sessionCookie(settings);
  reply.clearCookie(name, options);
}
