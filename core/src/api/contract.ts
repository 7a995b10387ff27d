import type * as z from 'zod';
import { accountEndpoints } from './accounts';
import { catalogEndpoints } from './catalog';
import { checkEndpoints } from './checks';
import { curationEndpoints } from './curation';
import { historyEndpoints } from './history';
import { importEndpoints } from './imports';
import { moderationEndpoints } from './moderation';
import { ratingEndpoints } from './ratings';

/**
 * The whole API. The server takes its routes' schemas and access rules from here. The app takes only
 * the types, which keeps the schemas out of a guest's download.
 */
export const contract = {
  ...catalogEndpoints,
  ...historyEndpoints,
  ...accountEndpoints,
  ...ratingEndpoints,
  ...checkEndpoints,
  ...moderationEndpoints,
  ...curationEndpoints,
  ...importEndpoints,
};

type Contract = typeof contract;
type Part = 'params' | 'query' | 'body';

export type EndpointName = keyof Contract;

/** What a caller sends. */
export type RequestOf<Name extends EndpointName> = {
  [P in keyof Contract[Name] & Part]: z.input<Contract[Name][P]>;
} & (Contract[Name] extends { uploadLimit: number } ? { file: Uint8Array<ArrayBuffer> } : unknown);

/** What a handler receives, once checked. */
export type InputOf<Name extends EndpointName> = {
  [P in keyof Contract[Name] & Part]: z.output<Contract[Name][P]>;
} & (Contract[Name] extends { uploadLimit: number } ? { file: Uint8Array } : unknown);

export type ReplyOf<Name extends EndpointName> = Contract[Name] extends { reply: infer Schema }
  ? z.output<Schema>
  : undefined;

export type AccessOf<Name extends EndpointName> = Contract[Name]['access'];
