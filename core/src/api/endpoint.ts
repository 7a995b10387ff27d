import type * as z from 'zod';

/**
 * Who may call an endpoint. Each level includes those after it.
 * - guest: anyone.
 * - member: anyone signed in, even if suspended or still without a nickname.
 * - scout: a member with a nickname who is not suspended.
 * - curator: a scout with the curator flag.
 */
export type Access = 'guest' | 'member' | 'scout' | 'curator';

export const METHODS = ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'] as const;
export type Method = (typeof METHODS)[number];

export const API_PREFIX = '/api/v1';

export interface Endpoint {
  summary: string;
  access: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The body is a file's bytes rather than JSON, and at most this many. */
  uploadLimit?: number;
  /** Without one, success is 204 and has no body. */
  reply?: z.ZodType;
}

/** Endpoints by method and path, such as "GET /places/:id". */
export type Endpoints = Record<`${Method} /${string}`, Endpoint>;
