import * as z from 'zod';
import {
  codeIntentSchema,
  codeSchema,
  emailSchema,
  memberSchema,
  nicknameChoiceSchema,
  passwordChangeSchema,
  passwordSchema,
} from '../accounts/account-schema';
import type { Endpoints } from './endpoint';
import { uuidParams } from './params';

const carrier = z
  .enum(['token', 'cookie'])
  .describe('A token comes in the reply and goes back as a bearer token. A cookie is HttpOnly.');

export type Carrier = z.infer<typeof carrier>;

const signedIn = z.object({ member: memberSchema, token: z.string().nullable() });

export const accountEndpoints = {
  'POST /auth/codes': {
    summary: 'E-mail a code that signs up, signs in or resets a password',
    access: 'guest',
    body: codeIntentSchema,
    reply: z.object({ challenge: z.uuid() }),
  },
  'POST /auth/code-sign-in': {
    summary: 'Sign in with an e-mailed code, making the account if there is none',
    access: 'guest',
    body: z.object({ intent: codeIntentSchema, challenge: z.uuid(), code: codeSchema, carrier }),
    reply: signedIn,
  },
  'POST /auth/password-sign-in': {
    summary: 'Sign in with a password',
    access: 'guest',
    body: z.object({ email: emailSchema, password: passwordSchema, carrier }),
    reply: signedIn,
  },
  'POST /auth/sign-out': { summary: 'End this session, if there is one', access: 'guest' },
  'GET /me': {
    summary: 'The signed-in member, or null for a guest',
    access: 'guest',
    reply: z.object({ member: memberSchema.nullable() }),
  },
  'PUT /me/nickname': {
    summary: 'Accept the community rules and choose or change a nickname',
    access: 'member',
    body: nicknameChoiceSchema,
    reply: memberSchema,
  },
  'PUT /me/password': {
    summary: 'Change the password, which ends every other session',
    access: 'member',
    body: passwordChangeSchema,
  },
  'GET /me/sessions': {
    summary: 'Where the member is signed in',
    access: 'member',
    reply: z.array(
      z.object({ id: z.uuid(), carrier, lastUsedAt: z.iso.datetime(), isCurrent: z.boolean() }),
    ),
  },
  'DELETE /me/sessions/:id': {
    summary: 'Sign out on one device',
    access: 'member',
    params: uuidParams,
  },
  'DELETE /me/sessions': { summary: 'Sign out everywhere', access: 'member' },
  'DELETE /me': { summary: 'Delete the account and all that it wrote', access: 'member' },
} satisfies Endpoints;
