import type { Endpoints } from './endpoint';

export const historyEndpoints = {} satisfies Endpoints;
