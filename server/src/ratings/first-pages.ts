import type { Pool } from 'pg';
import { gathered } from '../db/gathered';
import { ratingsPage, sharedVersions, type Visit } from './visible-ratings';

/**
 * A function that gives a place's newest ratings as JSON. Most viewers see the same page, so it is
 * kept until the database's version of it moves, which each call checks.
 */
export function firstPages(pool: Pool): (visit: Visit) => Promise<Buffer> {
  const shared = new Map<string, { version: string; json: Buffer }>();
  const versionOf = gathered((visits: readonly Visit[]) => sharedVersions(pool, visits));

  return async (visit) => {
    const kept = shared.get(visit.placeId);
    if (kept && kept.version === (await versionOf(visit))) return kept.json;

    const { page, version } = await ratingsPage(pool, visit);
    const json = Buffer.from(JSON.stringify(page));
    if (version) shared.set(visit.placeId, { version, json });
    return json;
  };
}
