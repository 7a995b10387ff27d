import type { CodePurpose } from '@pizza/core/accounts/account-schema';
import type { Carrier } from '@pizza/core/api/accounts';
import type { ImportOptions, ImportReport, ImportState } from '@pizza/core/api/imports';
import type { LogEntry } from '@pizza/core/api/moderation';
import type { Claim } from '@pizza/core/checks/check-schema';
import type { Point } from '@pizza/core/county/distance';
import type { SheetKind } from '@pizza/core/imports/columns';
import type { PlaceFields } from '@pizza/core/places/place-schema';
import type { PriceFields } from '@pizza/core/prices/price-schema';
import type { ReportReason } from '@pizza/core/ratings/rating';
import type { RatingFields } from '@pizza/core/ratings/rating-schema';
import type { TaxRates } from '@pizza/core/value/tax';
import type { ColumnType, Generated, GeneratedAlways } from 'kysely';

interface Installation extends TaxRates {
  secretCheck: string | null;
  holdsSamples: boolean;
  catalogVersion: string;
}

interface Members {
  id: Generated<string>;
  nickname: string | null;
  isCurator: Generated<boolean>;
  isSuspended: Generated<boolean>;
  rulesAcceptedAt: Date | null;
  createdAt: Generated<Date>;
}

interface Credentials {
  emailHash: string;
  memberId: string;
  passwordHash: string | null;
}

interface Sessions {
  id: Generated<string>;
  tokenHash: string;
  memberId: string;
  carrier: Carrier;
  createdAt: Date;
  lastUsedAt: Date;
  expiresAt: Date;
}

interface Codes {
  challengeHash: string;
  emailHash: string;
  purpose: CodePurpose;
  codeHash: string;
  tries: Generated<number>;
  expiresAt: Date;
}

interface Places extends PlaceFields {
  id: Generated<string>;
  isChain: GeneratedAlways<boolean>;
  active: Generated<boolean>;
  revision: Generated<number>;
  updatedAt: Generated<Date>;
}

interface PriceEntries extends Omit<PriceFields, 'refreshedAt'> {
  id: Generated<number>;
  placeId: string;
  refreshedAt: ColumnType<Date | null, Date | string | null, Date | string | null>;
  retiredAt: Date | null;
  createdBy: string | null;
  revision: Generated<number>;
}

interface PriceHistory extends Pick<PriceFields, 'priceCents' | 'sourceType' | 'sourceNote'> {
  id: GeneratedAlways<number>;
  priceEntryId: number;
  observedAt: Date | null;
  importId: number | null;
}

interface SizeNames {
  placeId: string | null;
  chainName: string | null;
  name: string;
  diameterIn: number;
}

interface Ratings extends RatingFields {
  id: Generated<string>;
  position: GeneratedAlways<number>;
  placeId: string;
  authorId: string;
  status: Generated<'visible' | 'hidden'>;
  createdAt: Generated<Date>;
  updatedAt: Generated<Date>;
}

interface Reports {
  id: GeneratedAlways<number>;
  ratingId: string;
  reporterId: string;
  reason: ReportReason;
  note: string;
  state: Generated<'open' | 'actioned' | 'dismissed'>;
  closedBy: number | null;
  createdAt: Generated<Date>;
}

interface ModerationLog {
  id: GeneratedAlways<number>;
  action: LogEntry['action'];
  curatorId: string | null;
  memberId: string | null;
  ratingId: string | null;
  placeId: string | null;
  createdAt: Generated<Date>;
  undoneAt: Date | null;
  undoneBy: string | null;
}

interface Imports {
  id: GeneratedAlways<number>;
  kind: SheetKind;
  fileName: string;
  file: Uint8Array | null;
  state: Generated<ImportState>;
  options: ImportOptions | null;
  locations: Generated<{ found: [address: string, point: Point | null][] }>;
  progress: { step: string; share: number } | null;
  report: ImportReport | null;
  failure: string | null;
  createdBy: string | null;
  createdAt: Generated<Date>;
  heartbeatAt: Date | null;
}

interface PriceChecks {
  id: GeneratedAlways<number>;
  memberId: string;
  claim: Claim;
  kind: GeneratedAlways<Claim['kind']>;
  placeId: string | null;
  priceEntryId: number | null;
  state: 'counted' | 'open' | 'accepted' | 'declined';
  createdAt: Date;
}

/** The tables and views that the query builder reads. The migrations define them. */
export interface Tables {
  installation: Installation;
  members: Members;
  credentials: Credentials;
  sessions: Sessions;
  codes: Codes;
  rateLimits: { key: string; points: number; expire: number | null };
  places: Places;
  priceEntries: PriceEntries;
  priceHistory: PriceHistory;
  placeChecks: { placeId: string; checkedAt: Date };
  sizeNames: SizeNames;
  ratings: Ratings;
  reports: Reports;
  blocks: { blockerId: string; blockedId: string; createdAt: Generated<Date> };
  pendingNotices: { ratingId: string; dueAt: Date };
  moderationLog: ModerationLog;
  imports: Imports;
  importChanges: { importId: number; revision: number };
  priceChecks: PriceChecks;
  confirmedPrices: { placeId: string; priceEntryId: number; confirmedAt: Date };
}
