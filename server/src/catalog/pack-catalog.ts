import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { memoize } from '@pizza/core/memoize';
import type { Db } from '../db/database';
import { catalogReader } from './read-catalog';

type Encoding = 'br' | 'gzip' | 'identity';

export interface PackedCatalog {
  etag: string;
  /** The document's bytes. Each encoding is made when it is first asked for. */
  bodyIn: (encoding: Encoding) => Promise<Buffer>;
}

const brotli = promisify(zlib.brotliCompress);
const gzip = promisify(zlib.gzip);

// Each chunk of output waits for a turn of the event loop, which is long on a busy server.
const IN_ONE_GO = { chunkSize: 2 ** 20 };

// The top qualities save a tenth of the bytes but take ten times as long, while requests wait.
const BROTLI = { ...IN_ONE_GO, params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 7 } };

const ENCODERS: Record<Encoding, (json: Buffer) => Promise<Buffer>> = {
  br: (json) => brotli(json, BROTLI),
  gzip: (json) => gzip(json, IN_ONE_GO),
  identity: (json) => Promise.resolve(json),
};

export async function packCatalog(db: Db, readCatalog = catalogReader()): Promise<PackedCatalog> {
  const content = JSON.stringify(await readCatalog(db));
  // A hash of the content is the same on every server, and stays put when a write changes nothing.
  const version = createHash('sha256').update(content).digest('hex').slice(0, 24);
  const json = Buffer.from(`{"version":"${version}",${content.slice(1)}`);
  return { etag: `W/"${version}"`, bodyIn: memoize((encoding) => ENCODERS[encoding](json)) };
}
