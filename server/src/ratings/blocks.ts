import { ApiError } from '@pizza/core/api/api-error';
import type { ReplyOf } from '@pizza/core/api/contract';
import type { NotNull } from 'kysely';
import type { Db } from '../db/database';

export function blockedBy(db: Db, blockerId: string): Promise<ReplyOf<'GET /me/blocks'>> {
  return db
    .selectFrom('blocks')
    .innerJoin('members', 'members.id', 'blockedId')
    .select(['members.id', 'nickname'])
    .where('blockerId', '=', blockerId)
    .where('nickname', 'is not', null)
    .$narrowType<{ nickname: NotNull }>()
    .orderBy('blocks.createdAt', 'desc')
    .execute();
}

export async function block(db: Db, blockerId: string, blockedId: string): Promise<void> {
  if (blockerId === blockedId) throw new ApiError(400, 'You cannot block yourself.');
  await db
    .insertInto('blocks')
    .values({ blockerId, blockedId })
    .onConflict((clash) => clash.doNothing())
    .execute();
}

export async function unblock(db: Db, blockerId: string, blockedId: string): Promise<void> {
  await db
    .deleteFrom('blocks')
    .where('blockerId', '=', blockerId)
    .where('blockedId', '=', blockedId)
    .execute();
}
