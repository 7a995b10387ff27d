import type { Api } from '@pizza/core/api/client';
import { PASSWORD } from '../../support/fixtures';
import { overtaken, statusOf } from '../../support/requests';
import { startServer } from '../../support/server';
import { askForCode, enterCode, isSignedIn, signInByCode, signInByPassword } from './sign-in';

const NEW_PASSWORD = 'basil after baking';

const change = (api: Api, currentPassword: string, password = NEW_PASSWORD) =>
  api('PUT /me/password', { body: { currentPassword, password } });

test("every character of a password counts, past bcrypt's 72 bytes too", async () => {
  const server = await startServer();
  const email = 'maria@example.com';
  const password = `${'crème fraîche 🍕 '.repeat(7)}end `;
  await signInByCode(server, { purpose: 'sign_up', email, password });

  expect(await statusOf(signInByPassword(server.api, email, password.trim()))).toBe(401);
  expect(await statusOf(signInByPassword(server.api, email, password))).toBe('ok');
  expect(await server.db.selectFrom('credentials').select('passwordHash').execute()).toEqual([
    { passwordHash: expect.stringMatching(/^\$2b\$11\$.{53}$/) },
  ]);
});

test('a guessable password is refused wherever one can be set', async () => {
  const server = await startServer();
  const { api, email } = await server.addMember();
  const attempt = await askForCode(server, { purpose: 'reset', email, password: PASSWORD });
  const refused = { status: 400, fields: { password: expect.stringContaining('too common') } };

  for (const password of ['12345678', 'ILoveYou', 'FairfaxPizza2027!', 'abababababab', email]) {
    const intent = { purpose: 'reset', email, password } as const;
    await expect(askForCode(server, { ...intent, purpose: 'sign_up' })).rejects.toMatchObject(
      refused,
    );
    await expect(enterCode(server.api, { ...attempt, intent })).rejects.toMatchObject(refused);
    await expect(change(api, PASSWORD, password)).rejects.toMatchObject(refused);
  }
});

test('a reset replaces the password and ends every earlier session', async () => {
  const server = await startServer();
  const { api, email, id } = await server.addMember({ password: PASSWORD });
  const attempt = await askForCode(server, { purpose: 'reset', email, password: NEW_PASSWORD });
  expect(await isSignedIn(api)).toBe(true);

  const { token } = await enterCode(server.api, attempt);

  expect(await isSignedIn(api)).toBe(false);
  expect(await isSignedIn(server.apiAs(token))).toBe(true);
  expect(await statusOf(signInByPassword(server.api, email))).toBe(401);
  expect((await signInByPassword(server.api, email, NEW_PASSWORD)).member.id).toBe(id);
});

test('a change takes the current password, ends other sessions, and is safe to repeat', async () => {
  const server = await startServer();
  const { api, email, id } = await server.addMember({ password: PASSWORD });
  const elsewhere = server.apiAs(await server.startSession(id));
  await expect(change(api, 'a wrong guess')).rejects.toMatchObject({
    fields: { currentPassword: 'This is not your current password.' },
  });

  await change(api, PASSWORD);

  expect(await statusOf(change(api, PASSWORD))).toBe('ok');
  expect(await isSignedIn(elsewhere)).toBe(false);
  expect(await statusOf(signInByPassword(server.api, email, NEW_PASSWORD))).toBe('ok');
});

test('the old password gains nothing when a reset lands while it is being checked', async () => {
  const server = await startServer();
  const { api, email } = await server.addMember({ password: PASSWORD });

  const statuses = await overtaken(
    server,
    (trx) => trx.updateTable('credentials').set({ passwordHash: 'after the reset' }).execute(),
    () => signInByPassword(server.api, email),
    () => change(api, PASSWORD),
  );

  expect(statuses).toEqual([401, 400]);
});
