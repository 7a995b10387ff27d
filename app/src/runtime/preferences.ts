import { NO_FAVORITES, type Favorites } from '@pizza/core/favorites';
import type { TypeFilter } from '@pizza/core/places/nearby';
import { PLACE_TYPES } from '@pizza/core/places/place';
import { USUAL_PORTIONS, type PortionRule } from '@pizza/core/value/portions';
import { createStore, type StoreApi } from 'zustand';
import type { Storage } from '../platform/platform';
import { readJson, writeJson } from './stored-json';

/** What the resident has chosen. It never leaves the device. */
export interface Preferences extends PortionRule {
  lastFilter: TypeFilter;
  /** A ZIP code or town to measure from, in place of the device's location. */
  areaName: string | null;
  radiusMiles: number | null;
  hideFlaggedWords: boolean;
  hidePending: boolean;
  /** In lower case. */
  memberships: string[];
  favorites: Favorites;
  /** Whose ratings the device has saved: the hash of a nickname, or GUEST. */
  viewerKey: string;
}

export const GUEST = 'guest';

const KEY = 'preferences';

const DEFAULTS: Preferences = {
  ...USUAL_PORTIONS,
  lastFilter: 'all',
  areaName: null,
  radiusMiles: null,
  hideFlaggedWords: true,
  hidePending: false,
  memberships: [],
  favorites: NO_FAVORITES,
  viewerKey: GUEST,
};

function hasShapeOf(model: unknown, value: unknown): boolean {
  if (model === null) return value !== undefined;
  if (typeof model !== 'object') return typeof value === typeof model;
  return value instanceof Object && Array.isArray(value) === Array.isArray(model);
}

/** The defaults, overlaid with each saved field that is sound, so that a bad one costs only itself. */
function overlay<Shape extends object>(defaults: Shape, saved: Partial<Shape> | null): Shape {
  const merged = { ...defaults };
  for (const field in defaults) {
    const value = saved?.[field];
    if (value !== undefined && hasShapeOf(defaults[field], value)) merged[field] = value;
  }
  return merged;
}

export async function loadPreferences(storage: Storage): Promise<StoreApi<Preferences>> {
  const saved = overlay(DEFAULTS, await readJson<Partial<Preferences>>(storage, KEY));
  const store = createStore<Preferences>(() => ({
    ...saved,
    lastFilter: PLACE_TYPES.find((type) => type === saved.lastFilter) ?? 'all',
    favorites: overlay(NO_FAVORITES, saved.favorites),
  }));
  store.subscribe((preferences) => void writeJson(storage, KEY, preferences));
  return store;
}
