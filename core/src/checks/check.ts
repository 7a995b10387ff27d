import { formatCents } from '../money';
import { dotted } from '../words';
import type { Claim } from './check-schema';

/** Two scouts must confirm a price within this many days of each other to refresh it. */
export const CONFIRMATION_DAYS = 7;

/** The source of a price that a curator took on a scout's word. It never says which scout. */
export const FROM_A_SCOUT = {
  sourceType: 'curator_entry',
  sourceNote: 'Reported by a scout',
} as const;

export const CHECK_OUTCOMES = [
  'open',
  'accepted',
  'declined',
  'awaiting_second',
  'confirmed',
  'superseded',
  'lapsed',
] as const;
export type CheckOutcome = (typeof CHECK_OUTCOMES)[number];

export const CHECK_OUTCOME_LABELS: Record<CheckOutcome, string> = {
  open: 'Waiting for a curator',
  accepted: 'Accepted by a curator',
  declined: 'Declined by a curator',
  awaiting_second: 'Waiting for a second scout',
  confirmed: 'Confirmed: the price was refreshed',
  superseded: 'A curator has since checked this price',
  lapsed: 'No second scout confirmed it within a week',
};

export function describeClaim(claim: Claim): string {
  switch (claim.kind) {
    case 'still_right':
      return `Still right at ${formatCents(claim.seenCents)}`;
    case 'price_changed':
      return `Changed from ${formatCents(claim.seenCents)} to ${formatCents(claim.priceCents)}`;
    case 'no_longer_sold':
      return 'No longer sold';
    case 'new_item':
      return `New item: ${dotted(claim.itemName, claim.sizeLabel, formatCents(claim.priceCents))}`;
    case 'new_place':
      return `New ${claim.type}: ${dotted(claim.name, claim.address)}`;
  }
}
