import type { Api } from '@pizza/core/api/client';
import { ratingFields } from '../../support/fixtures';
import { atOnce, statusOf } from '../../support/requests';
import { startServer } from '../../support/server';
import { signInByCode } from './sign-in';

const choose = (api: Api, nickname: string, more = {}) =>
  api('PUT /me/nickname', { body: { nickname, acceptsRules: true, ...more } });

test('accepting the rules and choosing a nickname makes a member a scout, and no more', async () => {
  const server = await startServer();
  const { id } = await server.addPlace();
  const { token } = await signInByCode(server, { purpose: 'sign_in', email: 'maria@example.com' });
  const api = server.apiAs(token);
  const rate = () =>
    statusOf(api('POST /places/:id/ratings', { params: { id }, body: ratingFields() }));

  await expect(choose(api, 'Maria', { acceptsRules: false })).rejects.toThrow('community rules');
  expect(await rate()).toBe(403);
  await choose(api, 'Maria', { isCurator: true });

  expect(await rate()).toBe('ok');
  expect((await api('GET /me')).member).toMatchObject({ nickname: 'Maria', isCurator: false });
});

test('a nickname has one holder whatever its case or spacing, until they change it', async () => {
  const server = await startServer();
  const spellings = ['Crust Fan', 'CRUST FAN', ' crust   fan '];
  const members = await atOnce(3, () => server.addMember());

  const statuses = await atOnce(3, (index) =>
    statusOf(choose(members[index].api, spellings[index])),
  );

  expect([...statuses].sort()).toEqual([409, 409, 'ok']);
  const [holder, rival] = [members[statuses.indexOf('ok')], members[statuses.indexOf(409)]];
  expect(await statusOf(choose(holder.api, 'crust FAN'))).toBe('ok');
  await expect(choose(rival.api, 'Crust Fan')).rejects.toMatchObject({
    fields: { nickname: 'This nickname is taken.' },
  });
  await choose(holder.api, 'Sauce Fan');
  expect(await statusOf(choose(rival.api, 'Crust Fan'))).toBe('ok');
});
