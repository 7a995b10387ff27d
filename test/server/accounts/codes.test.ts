import { MINUTE_MS } from '@pizza/core/county/time';
import { PASSWORD } from '../../support/fixtures';
import { atOnce, statusOf } from '../../support/requests';
import { startServer } from '../../support/server';
import { askForCode, enterCode, signInByCode, signInByPassword } from './sign-in';

const email = 'maria@example.com';
const SIGN_IN = { purpose: 'sign_in', email } as const;
const SIGN_UP = { purpose: 'sign_up', email, password: PASSWORD } as const;
const WRONG_CODE = {
  status: 400,
  fields: { code: expect.stringContaining('wrong or has expired') },
};

const mistyped = <Attempt extends { code: string }>(attempt: Attempt) => ({
  ...attempt,
  code: attempt.code.replace(/^\d/, (digit) => (digit === '1' ? '2' : '1')),
});

test('a verified sign-up makes one account for the address, however it is typed', async () => {
  const server = await startServer();
  const attempt = await askForCode(server, { ...SIGN_UP, email: ' Maria@Example.COM ' });
  expect(attempt.code).toMatch(/^\d{6}$/);

  const spaced = attempt.code.replace(/^.../, '$& ');
  const { member } = await enterCode(server.api, { ...attempt, code: spaced });

  expect(member).toEqual({
    id: expect.any(String),
    nickname: null,
    isCurator: false,
    isSuspended: false,
  });
  expect((await signInByPassword(server.api, email)).member).toEqual(member);
  expect((await signInByCode(server, SIGN_IN)).member).toEqual(member);
});

test('a code works only for its own address, purpose and request', async () => {
  const server = await startServer();
  const attempt = await askForCode(server, SIGN_IN);
  const other = await askForCode(server, { ...SIGN_IN, email: 'other@example.com' });

  for (const change of [
    { intent: other.intent },
    { intent: { ...SIGN_UP, purpose: 'reset' } as const },
    { challenge: other.challenge },
  ]) {
    await expect(enterCode(server.api, { ...attempt, ...change })).rejects.toMatchObject(
      WRONG_CODE,
    );
  }
  expect(await statusOf(enterCode(server.api, attempt))).toBe('ok');
});

test('a code works once, even when sent five times at once, and ends the earlier ones', async () => {
  const server = await startServer();
  const earlier = await askForCode(server, SIGN_IN);
  const attempt = await askForCode(server, SIGN_IN);

  const statuses = await atOnce(5, () => statusOf(enterCode(server.api, attempt)));

  expect(statuses.sort()).toEqual([400, 400, 400, 400, 'ok']);
  await expect(enterCode(server.api, earlier)).rejects.toMatchObject(WRONG_CODE);
  expect(await server.db.selectFrom('sessions').selectAll().execute()).toHaveLength(1);
});

test('a code dies after ten minutes', async () => {
  const server = await startServer();
  const prompt = await askForCode(server, SIGN_IN);
  const late = await askForCode(server, { ...SIGN_IN, email: 'late@example.com' });

  server.setTime(Date.now() + 9 * MINUTE_MS);
  expect(await statusOf(enterCode(server.api, prompt))).toBe('ok');
  server.setTime(Date.now() + 10 * MINUTE_MS);
  await expect(enterCode(server.api, late)).rejects.toMatchObject(WRONG_CODE);
});

test('a code survives four wrong tries but not five, and concurrent tries gain none', async () => {
  const server = await startServer();
  async function rightTryAfter(wrongTries: number) {
    const attempt = await askForCode(server, SIGN_IN);
    await atOnce(wrongTries, () => statusOf(enterCode(server.api, mistyped(attempt))));
    return statusOf(enterCode(server.api, attempt));
  }

  expect(await rightTryAfter(4)).toBe('ok');
  expect(await rightTryAfter(5)).toBe(400);
  expect(await rightTryAfter(20)).toBe(400);
  const compared = await server.db.selectFrom('codes').select('tries').execute();
  expect(compared).toEqual([{ tries: 5 }, { tries: 5 }]);
});

test("a stranger's unverified sign-up gains nothing when the owner signs up", async () => {
  const server = await startServer();
  const strangers = await askForCode(server, { ...SIGN_UP, password: 'what the stranger chose' });
  expect(await server.db.selectFrom('members').selectAll().execute()).toEqual([]);

  const owners = await askForCode(server, SIGN_IN);
  await atOnce(5, () => statusOf(enterCode(server.api, mistyped(strangers))));

  expect(await statusOf(enterCode(server.api, owners))).toBe('ok');
  expect(await statusOf(signInByPassword(server.api, email, 'what the stranger chose'))).toBe(401);
});

test('no reply tells whether an address has an account', async () => {
  const server = await startServer();
  const problem = (call: Promise<unknown>) =>
    call.catch(({ status, message, fields }) => ({ status, message, fields }));
  async function repliesFor(email: string) {
    const replies = [await problem(signInByPassword(server.api, email, 'not the password'))];
    for (const purpose of ['sign_up', 'sign_in', 'reset'] as const) {
      const attempt = await askForCode(server, { purpose, email, password: PASSWORD });
      replies.push(
        attempt.challenge.length,
        await problem(enterCode(server.api, mistyped(attempt))),
      );
    }
    return replies;
  }
  const withPassword = await server.addMember({ password: PASSWORD });
  const withoutPassword = await server.addMember();

  const [toUnknown, ...toMembers] = await Promise.all(
    ['nobody@example.com', withPassword.email, withoutPassword.email].map(repliesFor),
  );

  expect(toUnknown[0]).toMatchObject({ status: 401 });
  expect(toMembers).toEqual([toUnknown, toUnknown]);
});
