import { readdirSync, readFileSync } from 'node:fs';
import { isBuiltin } from 'node:module';
import path from 'node:path';
import { DIST, ROOT } from '../../build/expo';
import addresses from '../../dev/addresses.json';
import { LOCAL_SETTINGS } from '../../dev/production-server';
import lock from '../../package-lock.json';
import { PASSWORD } from '../support/fixtures';

function readBuilt(folder: string, extension: string) {
  return readdirSync(path.join(DIST, folder), { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith(extension))
    .map((file) => readFileSync(path.join(DIST, folder, file), 'utf8'));
}

test('the server is built from core/ and server/ alone', () => {
  const folders = readBuilt('server', '.map')
    .flatMap((map): string[] => JSON.parse(map).sources)
    .map((source) => path.relative(ROOT, path.join(DIST, 'server', source)).split(path.sep)[0]);
  expect(new Set(folders)).toEqual(new Set(['core', 'server']));
});

test('every library that the server loads outlasts `npm prune --omit=dev`', () => {
  const libraries = readBuilt('server', '.js')
    .flatMap((code) => [...code.matchAll(/\b(?:require|import)\("((?:@[^/]+\/)?[^/"]+)/g)])
    .map(([, name]) => name)
    .filter((name) => !isBuiltin(name));
  const installed: Record<string, object> = lock.packages;
  const isPruned = (name: string) => 'dev' in (installed[`node_modules/${name}`] ?? { dev: true });

  expect(libraries).toContain('fastify');
  expect(libraries.filter(isPruned)).toEqual([]);
});

// The web build has no source map, so it is searched for words that only those folders hold.
test('the web app holds nothing from dev/ or test/', () => {
  const code = readBuilt('web', '.js').join('');
  const telltales = [
    LOCAL_SETTINGS.APP_SECRET,
    PASSWORD,
    addresses[0].address,
    'pizza_dev',
    'jest.',
  ];

  expect(code.includes('/api/v1')).toBe(true);
  expect(telltales.filter((words) => code.includes(words))).toEqual([]);
});
