import type { Member } from './account-schema';

/**
 * Who may call an endpoint or open a screen. Each level includes those after it.
 * - guest: anyone.
 * - member: anyone signed in, even if suspended or still without a nickname.
 * - scout: a member with a nickname who is not suspended.
 * - curator: a scout with the curator flag.
 */
export type Access = 'guest' | 'member' | 'scout' | 'curator';

export function mayAccess(member: Member | null, access: Access): boolean {
  if (access === 'guest') return true;
  if (!member) return false;
  if (access === 'member') return true;
  const isScout = member.nickname !== null && !member.isSuspended;
  return isScout && (access === 'scout' || member.isCurator);
}
