import type { Endpoints } from './endpoint';

export const ratingEndpoints = {} satisfies Endpoints;
