import type { Storage } from '../platform/platform';

// Storage can be full, blocked or damaged, and the app must work all the same.

/** What was saved under a key, for the caller to check, or null if it is missing or unreadable. */
export async function readJson<Saved>(storage: Storage, key: string): Promise<Saved | null> {
  try {
    return JSON.parse((await storage.getItem(key)) ?? 'null') as Saved | null;
  } catch {
    return null;
  }
}

/** Says whether the value was saved. */
export async function writeJson(storage: Storage, key: string, value: unknown): Promise<boolean> {
  try {
    await storage.setItem(key, JSON.stringify(value));
    return true;
  } catch (error) {
    console.warn(`Could not save ${key} on this device`, error);
    return false;
  }
}
