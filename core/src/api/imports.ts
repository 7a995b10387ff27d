import type { Endpoints } from './endpoint';

export const importEndpoints = {} satisfies Endpoints;
