import path from 'node:path';
import { build } from 'esbuild';
import core from '../core/package.json';
import server from '../server/package.json';
import { DIST, ROOT } from './expo';

/** Bundles the project's own code. Libraries stay in node_modules, where their native parts are. */
export async function buildServer(): Promise<void> {
  const libraries = Object.keys({ ...core.dependencies, ...server.dependencies });
  await build({
    absWorkingDir: ROOT,
    entryPoints: { main: 'server/src/main.ts', 'sheet-tasks': 'server/src/imports/sheet-tasks.ts' },
    outdir: path.join(DIST, 'server'),
    external: libraries.filter((name) => name !== core.name),
    bundle: true,
    platform: 'node',
    target: 'node20',
    sourcemap: true,
  });
}
