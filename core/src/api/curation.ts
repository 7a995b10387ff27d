import type { Endpoints } from './endpoint';

export const curationEndpoints = {} satisfies Endpoints;
