import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { listenOnLoopback } from '../../dev/ports';
import { afterTest } from '../support/clean-up';
import { PASSWORD } from '../support/fixtures';
import { atOnce, BEHIND_PROXY, clientAt, statusOf } from '../support/requests';
import { startServer, type TestServer } from '../support/server';
import { dumpOf } from './accounts/dump';
import { askForCode, enterCode, signInByPassword } from './accounts/sign-in';
import { confirm } from './curation/actions';
import { block, judge, rate, report } from './ratings/actions';

const EMAIL_OR_IP = /\w@\w|\b\d{1,3}(\.\d{1,3}){3}\b|2001:db8/i;

async function expectNoTrace(server: TestServer, secrets: (string | null)[]) {
  for (const record of [await dumpOf(server), server.log.join('')]) {
    expect(record).not.toMatch(EMAIL_OR_IP);
    // A time's microseconds or the process id could equal a code by chance.
    const words = record.replace(/:\d\d\.\d+|"pid":\d+/g, '').split(/[^\w-]+/);
    expect(words.filter((word) => secrets.includes(word))).toEqual([]);
  }
}

test('after every flow, neither database nor log holds an address, password, code or token', async () => {
  const server = await startServer(BEHIND_PROXY);
  const [home, away] = [clientAt(server, '198.51.100.7'), clientAt(server, '2001:db8::7')];
  const email = 'mariarossi@example.com';
  const [curator, place] = [await server.addCurator(), await server.addPlace()];

  const signUp = await askForCode(server, { purpose: 'sign_up', email, password: PASSWORD }, home);
  const first = await enterCode(home, signUp);
  await server.apiAs(first.token)('POST /auth/sign-out');
  expect(await statusOf(enterCode(away, signUp))).toBe(400);
  expect(await statusOf(signInByPassword(away, 'nobody@example.com'))).toBe(401);
  expect(await statusOf(signInByPassword(away, `${email}@`))).toBe(400);
  const reset = await askForCode(
    server,
    { purpose: 'reset', email, password: 'marjoram too' },
    away,
  );
  const second = await enterCode(away, reset);
  const third = await signInByPassword(home, email, 'marjoram too');
  const unused = await askForCode(server, { purpose: 'sign_in', email }, away);

  const maria = { api: server.apiAs(third.token) };
  await maria.api('PUT /me/nickname', { body: { nickname: 'Crust Fan', acceptsRules: true } });
  await maria.api('PUT /me/password', {
    body: { currentPassword: 'marjoram too', password: PASSWORD },
  });
  const rating = await rate(maria, place);
  await confirm(maria, await server.addPrice(place));
  await block(maria, curator);
  await atOnce(3, async () => report(await server.addMember(), rating));
  await judge(curator, rating, 'hide');
  await curator.api('DELETE /me');
  await host.fetch(`${server.url}/api/v1/places/${email}?token=${third.token}`);

  expect(await dumpOf(server)).toContain('Crust Fan');
  expect(server.log.join()).toContain('/auth/code-sign-in');
  await expectNoTrace(server, [
    ...['mariarossi', 'oregano', 'marjoram'],
    ...[signUp, reset, unused].flatMap(({ code, challenge }) => [code, challenge]),
    ...[first, second, third, curator].map(({ token }) => token),
  ]);
});

test('the log keeps nothing that a refusing mail server quotes', async () => {
  const codes: string[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, done) {
      const [user] = address.split('@');
      done(user === 'mistyped' ? new Error(`<${address}>: no user ${user} at 192.0.2.1`) : null);
    },
    async onData(stream, _session, done) {
      const [code] = /^\d{6}\b/m.exec(await text(stream))!;
      codes.push(code);
      done(new Error(`The line ${code} looks like spam`));
    },
  });
  const port = await listenOnLoopback(smtp.server);
  afterTest(() => new Promise<void>((resolve) => smtp.close(resolve)));
  const server = await startServer({ SMTP_URL: `smtp://127.0.0.1:${port}` });

  for (const email of ['mistyped@example.com', 'mariarossi@example.com']) {
    await expect(askForCode(server, { purpose: 'sign_in', email })).rejects.toThrow(
      'could not be sent',
    );
  }

  expect(codes).toHaveLength(1);
  expect(server.log.join()).toContain('EENVELOPE · 550');
  await expectNoTrace(server, ['mistyped', 'mariarossi', ...codes]);
});
