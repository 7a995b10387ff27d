import type { ReplyOf } from '@pizza/core/api/contract';
import type { Db } from '../db/database';
import { NEWEST, PAGE_LIMIT, toPage } from '../db/page';

export async function moderationLog(
  db: Db,
  before = NEWEST,
): Promise<ReplyOf<'GET /curator/moderation-log'>> {
  const rows = await db
    .selectFrom('moderationLog as entry')
    .leftJoin('members as curator', 'curator.id', 'entry.curatorId')
    .leftJoin('members as member', 'member.id', 'entry.memberId')
    .leftJoin('members as undoer', 'undoer.id', 'entry.undoneBy')
    .leftJoin('ratings', 'ratings.id', 'entry.ratingId')
    .leftJoin('places', 'places.id', 'entry.placeId')
    .select(['entry.id', 'action', 'entry.createdAt', 'undoneAt', 'comment'])
    .select(['curator.nickname as curator', 'member.nickname as member'])
    .select(['undoer.nickname as undoneBy', 'places.name as placeName'])
    .where('entry.id', '<', before)
    .orderBy('entry.id', 'desc')
    .limit(PAGE_LIMIT)
    .execute();
  const entries = rows.map((row) => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
    undoneAt: row.undoneAt?.toISOString() ?? null,
  }));
  return toPage(entries, ({ id }) => id);
}
