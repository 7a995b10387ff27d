import { HOUR_MS } from '@pizza/core/county/time';
import type { Parts } from '../services';
import { coalesce } from './coalesce';
import { packCatalog, type PackedCatalog } from './pack-catalog';
import { placeJson } from './place-json';
import { catalogReader } from './read-catalog';

const VERSION = {
  name: 'catalog-version',
  text: 'select catalog_version as version from installation',
};

export interface CatalogCache {
  catalog: () => Promise<PackedCatalog>;
  place: (id: string) => Promise<Buffer | undefined>;
}

/**
 * Replies that are built once per change of the catalog. Each call first checks the database's
 * version, so a change made through one server holds on another's next request.
 */
export function catalogCache({ db, pool, now }: Parts): CatalogCache {
  const readCatalog = catalogReader();
  let newestVersion = '';
  let packed: { version: string; catalog: Promise<PackedCatalog> } | null = null;
  let places = { edition: '', replies: new Map<string, Buffer>() };

  const currentVersion = coalesce(async () => {
    newestVersion = (await pool.query<{ version: string }>(VERSION)).rows[0].version;
    return newestVersion;
  });

  // One build at a time, however fast the changes come.
  const rebuild = coalesce(() => {
    if (packed?.version !== newestVersion) {
      packed = { version: newestVersion, catalog: packCatalog(db, readCatalog) };
      packed.catalog.catch(() => (packed = null));
    }
    return packed.catalog;
  });

  return {
    async catalog() {
      const version = await currentVersion();
      return packed?.version === version ? packed.catalog : rebuild();
    },

    async place(id) {
      // Deals end at midnight with no write to mark it, so a reply lasts for its hour at most.
      const edition = `${await currentVersion()} ${Math.floor(now().getTime() / HOUR_MS)}`;
      if (places.edition !== edition) places = { edition, replies: new Map() };
      const { replies } = places;
      if (!replies.has(id)) {
        const json = await placeJson(pool, id, now());
        if (json) replies.set(id, Buffer.from(json));
      }
      return replies.get(id);
    },
  };
}
