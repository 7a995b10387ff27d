import type { Endpoints } from './endpoint';

export const accountEndpoints = {} satisfies Endpoints;
