import type { CodeIntent } from '@pizza/core/accounts/account-schema';
import type { Api } from '@pizza/core/api/client';
import { PASSWORD } from '../../support/fixtures';
import type { TestServer } from '../../support/server';

/** Asks for a code and reads the mail. The result is all that it takes to sign in. */
export async function askForCode(server: TestServer, intent: CodeIntent, api = server.api) {
  const { challenge } = await api('POST /auth/codes', { body: intent });
  const code = server.mailbox.codeFor(intent.email.trim().toLowerCase());
  return { intent, challenge, code, carrier: 'token' as const };
}

export const enterCode = (api: Api, body: Awaited<ReturnType<typeof askForCode>>) =>
  api('POST /auth/code-sign-in', { body });

export const signInByCode = async (server: TestServer, intent: CodeIntent, api = server.api) =>
  enterCode(api, await askForCode(server, intent, api));

export const signInByPassword = (api: Api, email: string, password = PASSWORD) =>
  api('POST /auth/password-sign-in', { body: { email, password, carrier: 'token' } });

export const isSignedIn = async (api: Api) => (await api('GET /me')).member !== null;
