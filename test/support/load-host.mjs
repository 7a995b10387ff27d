import { createRequire } from 'node:module';
import { register } from 'tsx/cjs/api';

let loaded;

/**
 * The real server and what surrounds it, loaded outside Jest's sandbox. Inside, React Native's
 * mocks replace fetch and the timers, and every test file would load the server afresh.
 */
export function host() {
  if (!loaded) {
    const unregister = register();
    loaded = createRequire(import.meta.url)('./host/index.ts');
    unregister();
  }
  return loaded;
}
