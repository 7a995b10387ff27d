import { PASSWORD } from '../../support/fixtures';
import { atOnce, BEHIND_PROXY, clientAt, statusOf } from '../../support/requests';
import { startServer, type TestServer } from '../../support/server';
import { askForCode, enterCode, signInByCode, signInByPassword } from './sign-in';

const OWNER = '198.51.100.7';
const STRANGER = '203.0.113.9';
const SIGN_IN = { purpose: 'sign_in', email: 'maria@example.com' } as const;

/** Moves on the counts that real tries have started, which spares a bcrypt run for each try. */
const skipTo = ({ db }: TestServer, limit: string, points: number) =>
  db.updateTable('rateLimits').set({ points }).where('key', 'like', `${limit}:%`).execute();

test('a stranger gets ten guesses at a password, and the owner can still sign in', async () => {
  const server = await startServer(BEHIND_PROXY);
  const { email } = await server.addMember({ password: PASSWORD });
  const guess = (password: string) => signInByPassword(clientAt(server, STRANGER), email, password);

  expect(await statusOf(guess('the first guess'))).toBe(401);
  await skipTo(server, 'passwordsForAddressFromClient', 9);
  expect(await statusOf(guess('the tenth guess'))).toBe(401);
  await expect(guess(PASSWORD)).rejects.toThrow(/^Too many tries. Try again in 1\d minutes.$/);
  expect(new Set(await atOnce(110, () => statusOf(guess('and more'))))).toEqual(new Set([429]));

  expect(await statusOf(signInByPassword(clientAt(server, OWNER), email))).toBe('ok');
});

test('guesses from many clients close the password until the owner enters a code', async () => {
  const server = await startServer(BEHIND_PROXY);
  const { email } = await server.addMember({ password: PASSWORD });
  const owner = clientAt(server, OWNER);
  await statusOf(signInByPassword(clientAt(server, STRANGER), email, 'a guess'));
  await skipTo(server, 'passwordsForAddress', 100);

  await expect(signInByPassword(owner, email)).rejects.toThrow('with an e-mailed code instead');
  await signInByCode(server, { purpose: 'sign_in', email }, owner);

  expect(await statusOf(signInByPassword(owner, email))).toBe('ok');
});

test("strangers who ask for many codes make the owner's longer, and never stop it", async () => {
  const server = await startServer(BEHIND_PROXY);
  const askFrom = (address: string) =>
    statusOf(askForCode(server, SIGN_IN, clientAt(server, address)));

  const fromOneAddress = await atOnce(6, () => askFrom(STRANGER));
  const fromOneNetwork = await atOnce(6, (index) => askFrom(`2001:db8::${index}`));

  expect(fromOneAddress.sort()).toEqual([429, 'ok', 'ok', 'ok', 'ok', 'ok']);
  expect(fromOneNetwork.sort()).toEqual(fromOneAddress);
  const owner = clientAt(server, OWNER);
  const attempt = await askForCode(server, SIGN_IN, owner);
  expect(attempt.code).toMatch(/^\d{12}$/);
  expect(await statusOf(enterCode(owner, attempt))).toBe('ok');
});

test('a client gets no more tries from another server, or by naming its own address', async () => {
  const first = await startServer(BEHIND_PROXY);
  const second = await startServer({ ...BEHIND_PROXY, DATABASE_URL: first.databaseUrl });
  await atOnce(5, () => askForCode(first, SIGN_IN, clientAt(first, STRANGER)));

  const disguised = clientAt(second, `${OWNER}, ${STRANGER}`);

  expect(await statusOf(askForCode(second, SIGN_IN, disguised))).toBe(429);
});

test('clients are told apart behind a proxy that adds their port to their address', async () => {
  const server = await startServer(BEHIND_PROXY);
  const askFrom = (address: string) =>
    statusOf(askForCode(server, SIGN_IN, clientAt(server, address)));
  await atOnce(5, (index) => askFrom(`${STRANGER}:500${index}`));

  expect(await askFrom(STRANGER)).toBe(429);
  expect(await askFrom(`[::ffff:${STRANGER}]:5000`)).toBe(429);
  expect(await askFrom(`${OWNER}:5000`)).toBe('ok');
});
