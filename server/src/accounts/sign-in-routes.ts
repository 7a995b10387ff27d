import type { ReplyOf } from '@pizza/core/api/contract';
import type { FastifyRequest } from 'fastify';
import type { Call, Route } from '../http/route';
import { clientOf } from '../http/throttle';
import type { Services } from '../services';
import { sendCode } from './codes';
import { refuseGuessablePassword } from './passwords';
import { clearSessionCookie, setSessionCookie, tokenOf } from './session-carrier';
import { proveByCode, proveByPassword, type NewSession } from './sign-in';

type SignIn = 'POST /auth/code-sign-in' | 'POST /auth/password-sign-in';

export function signInRoutes(route: Route, services: Services): void {
  const { db, hash, settings, throttle } = services;

  async function endCurrentSession(request: FastifyRequest): Promise<void> {
    const token = tokenOf(settings, request);
    if (!token) return;
    await db.deleteFrom('sessions').where('tokenHash', '=', hash('token', token)).execute();
  }

  async function handOver(
    { member, token }: NewSession,
    { body, request, reply }: Call<SignIn>,
  ): Promise<ReplyOf<SignIn>> {
    await endCurrentSession(request);
    if (body.carrier === 'token') return { member, token };
    setSessionCookie(settings, reply, token);
    return { member, token: null };
  }

  route('POST /auth/codes', async ({ body: intent, request }) => {
    if (intent.purpose !== 'sign_in') refuseGuessablePassword(intent.password, intent.email);
    const client = clientOf(request);
    await throttle.spend('codesFromClient', client);
    await throttle.spend('codesForAddressFromClient', hash('email', intent.email) + client);
    return { challenge: await sendCode(services, intent) };
  });

  route('POST /auth/code-sign-in', async (call) => {
    await throttle.spend('codeTriesFromClient', clientOf(call.request));
    return handOver(await proveByCode(services, call.body, call.body.carrier), call);
  });

  route('POST /auth/password-sign-in', async (call) => {
    const attempt = { ...call.body, client: clientOf(call.request) };
    return handOver(await proveByPassword(services, attempt, call.body.carrier), call);
  });

  route('POST /auth/sign-out', async ({ request, reply }) => {
    await endCurrentSession(request);
    clearSessionCookie(settings, reply);
  });
}
