import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import path from 'node:path';

export const ROOT = path.resolve(__dirname, '..');
export const DIST = path.join(ROOT, 'dist');

// Without these, Expo reports usage and tries to download a debugger.
const QUIET = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

export function startExpo(args: string[], { env, ...options }: SpawnOptions = {}): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: path.join(ROOT, 'app'),
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, ...QUIET, ...env },
    ...options,
  });
}

export async function exportApp(
  args: string[],
  folder: string,
  env: Record<string, string> = {},
): Promise<void> {
  const expo = startExpo(
    ['export', ...args, '--output-dir', folder, '--max-workers', String(availableParallelism())],
    {
      env: { NODE_ENV: 'production', ...env },
    },
  );
  await once(expo, 'exit');
  if (expo.exitCode !== 0) throw new Error('Expo could not export the app');
}
