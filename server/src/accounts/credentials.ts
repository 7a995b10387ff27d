import { memberSchema, type Member } from '@pizza/core/accounts/account-schema';
import type { Db } from '../db/database';

const MEMBER_FIELDS = memberSchema.keyof().options;

export function findAccount(
  db: Db,
  emailHash: string,
): Promise<(Member & { passwordHash: string | null }) | undefined> {
  return db
    .selectFrom('credentials')
    .innerJoin('members', 'members.id', 'memberId')
    .select([...MEMBER_FIELDS, 'passwordHash'])
    .where('emailHash', '=', emailHash)
    .executeTakeFirst();
}

export async function createAccount(db: Db, emailHash: string): Promise<Member> {
  const member = await db
    .insertInto('members')
    .defaultValues()
    .returning(MEMBER_FIELDS)
    .executeTakeFirstOrThrow();
  await db.insertInto('credentials').values({ emailHash, memberId: member.id }).execute();
  return member;
}
