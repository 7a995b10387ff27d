import type { Endpoints } from './endpoint';

export const moderationEndpoints = {} satisfies Endpoints;
