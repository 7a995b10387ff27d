import { setImmediate as nextTurn } from 'node:timers/promises';
import { PROMPT_REFUSALS_PER_SECOND, slowingFloods } from '@pizza/server/http/floods';

test('a flood’s refusals are held back, and a success in the midst of it is not', async () => {
  const route = jest.fn();
  const handler = jest.fn().mockRejectedValue('refused');
  slowingFloods(route)('POST /auth/password-sign-in', handler);
  const [[, signIn]] = route.mock.calls;

  const answers: string[] = [];
  const note = (answer: string) => answers.push(answer);
  const flood = Array.from({ length: 100 }, () => signIn().catch(note));
  await nextTurn();
  handler.mockResolvedValue('signed in');
  await Promise.all([...flood, signIn().then(note)]);

  expect(answers).toHaveLength(101);
  expect(answers.indexOf('signed in')).toBe(PROMPT_REFUSALS_PER_SECOND);
});
