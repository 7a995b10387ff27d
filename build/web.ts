import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { generateSW } from 'workbox-build';
import { DIST, exportApp } from './expo';

const WEB = path.join(DIST, 'web');
const COMPRESSORS = { br: promisify(zlib.brotliCompress), gz: promisify(zlib.gzip) };

async function writeServiceWorker(): Promise<void> {
  await generateSW({
    globDirectory: WEB,
    globPatterns: ['**/*.{html,js,css,ttf,svg}', 'manifest.json'],
    // Members' screens need the server anyway, and guests should not pay for them.
    globIgnores: ['**/member-screens-*'],
    swDest: path.join(WEB, 'service-worker.js'),
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(api|healthz|\.well-known)\b/],
    dontCacheBustURLsMatching: /[\da-f]{32}/,
    maximumFileSizeToCacheInBytes: 5_000_000,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    clientsClaim: true,
    skipWaiting: true,
    mode: 'production',
  });
}

async function compress(file: string): Promise<void> {
  const bytes = await readFile(file);
  for (const [extension, squeeze] of Object.entries(COMPRESSORS)) {
    await writeFile(`${file}.${extension}`, await squeeze(bytes));
  }
}

export async function buildWeb(): Promise<void> {
  await exportApp(['--platform', 'web'], WEB);
  await writeServiceWorker();
  const files = await readdir(WEB, { recursive: true });
  const compressible = files.filter((file) => /\.(js|css|html|ttf|svg)$/.test(file));
  await Promise.all(compressible.map((file) => compress(path.join(WEB, file))));
}
