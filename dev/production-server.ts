import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DIST } from '../build/expo';
import { freePort } from './ports';

/** Settings under which a server calls nothing outside this machine. */
export const LOCAL_SETTINGS = {
  PUBLIC_URL: 'http://localhost',
  APP_SECRET: 'a secret for tests and benchmarks only',
  CONTACT_EMAIL: 'curators@example.com',
  MAP_TILE_URL: '',
  GEOCODER_URL: '',
  OVERPASS_URL: '',
};

export interface ProductionServer {
  url: string;
  process: ChildProcess;
  /** All that it has printed so far. */
  output: () => string;
  stop: (signal?: NodeJS.Signals) => Promise<void>;
}

class FailedStart extends Error {
  constructor(
    output: string,
    readonly exitCode: number | null,
  ) {
    super(output);
  }
}

/** Runs the built server as `npm start` does. If it exits instead, rejects with what it printed. */
export async function startProduction(settings: Record<string, string>): Promise<ProductionServer> {
  const env = { ...LOCAL_SETTINGS, PORT: String(await freePort()), ...settings };
  // Away from the project's folder, so that a developer's .env is not read.
  const child = spawn(process.execPath, [path.join(DIST, 'server/main.js')], {
    cwd: tmpdir(),
    env,
  });
  const closed = once(child, 'close');
  let output = '';
  await new Promise<void>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text: string) => {
        output += text;
        if (text.includes('Listening')) resolve();
      });
    }
    void closed.then(() => reject(new FailedStart(output.trim(), child.exitCode)));
  });

  return {
    url: `http://127.0.0.1:${env.PORT}`,
    process: child,
    output: () => output,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await closed;
    },
  };
}
