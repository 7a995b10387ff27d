import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import type { CatalogDocument } from '@pizza/core/catalog/document';
import type { Db } from '../db/database';
import { catalogReader } from './read-catalog';

export interface PackedCatalog {
  etag: string;
  /** The document's bytes in each content encoding. */
  bodies: Record<string, Buffer>;
}

const brotli = promisify(zlib.brotliCompress);
const gzip = promisify(zlib.gzip);

// The top qualities save a tenth of the bytes but take ten times as long, while requests wait.
const BROTLI = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 7 } };

export async function packCatalog(db: Db, readCatalog = catalogReader()): Promise<PackedCatalog> {
  const content = await db.transaction().setIsolationLevel('repeatable read').execute(readCatalog);
  // A hash of the content is the same on every server, and stays put when a write changes nothing.
  const version = createHash('sha256').update(JSON.stringify(content)).digest('hex').slice(0, 24);
  const identity = Buffer.from(JSON.stringify({ version, ...content } satisfies CatalogDocument));
  const [br, gzipped] = await Promise.all([brotli(identity, BROTLI), gzip(identity)]);
  return { etag: `W/"${version}"`, bodies: { br, gzip: gzipped, identity } };
}
