import { setImmediate as tick } from 'node:timers/promises';
import { coalesce } from './coalesce';

test('callers share a run, but never one that began before they called', async () => {
  let runs = 0;
  const call = coalesce(() => tick(++runs));
  const together = [call(), call()];
  await Promise.resolve();
  expect(await Promise.all([...together, call(), call()])).toEqual([1, 1, 2, 2]);
});

test('a failed run does not fail the next', async () => {
  const call = coalesce(jest.fn().mockRejectedValueOnce(new Error('down')).mockResolvedValue('up'));
  await expect(call()).rejects.toThrow('down');
  expect(await call()).toBe('up');
});
