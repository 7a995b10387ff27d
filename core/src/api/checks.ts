import type { Endpoints } from './endpoint';

export const checkEndpoints = {} satisfies Endpoints;
