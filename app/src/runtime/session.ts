import type { Member } from '@pizza/core/accounts/account-schema';
import { createApi, type Api } from '@pizza/core/api/client';
import type { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand';
import type { Platform } from '../platform/platform';
import { GUEST, type Preferences } from './preferences';
import { ratingsShelf } from './saved-queries';

export const MEMBER_KEY = ['member'];

export interface Session {
  /** Calls the server as whoever is signed in. */
  api: Api;
  /** Asks the server who that is. */
  fetchMember: (query: { signal: AbortSignal }) => Promise<Member | null>;
  signedIn: (member: Member, token?: string | null) => Promise<void>;
  /** Clears all that the device holds of the member, after a sign-out, an expiry or a deletion. */
  signedOut: () => Promise<void>;
}

export async function openSession(
  platform: Platform,
  queries: QueryClient,
  preferences: StoreApi<Preferences>,
): Promise<Session> {
  const { tokenStore, storage } = platform;
  // A keystore that cannot be read, as after a restore to a new phone, only means signing in again.
  let token = (await tokenStore?.get().catch(() => null)) ?? null;

  async function becomeViewer(member: Member | null): Promise<void> {
    const viewerKey = member ? await platform.sha256(member.nickname ?? member.id) : GUEST;
    const lastKey = preferences.getState().viewerKey;
    if (!member && token) await tokenStore?.set((token = null));
    if (viewerKey === lastKey) return;
    preferences.setState({ viewerKey });
    queries.removeQueries({ queryKey: ['viewer', lastKey] });
    await storage.removeItem(ratingsShelf(lastKey).storageKey).catch(() => {});
  }

  async function setMember(member: Member | null): Promise<void> {
    await queries.cancelQueries({ queryKey: MEMBER_KEY });
    await becomeViewer(member);
    queries.setQueryData(MEMBER_KEY, member);
  }

  const api = createApi({
    origin: platform.origin,
    token: () => token,
    async fetch(url, init) {
      const sentAs = preferences.getState().viewerKey;
      const response = await platform.fetch(url, init);
      const hasExpired = response.status === 401 && sentAs === preferences.getState().viewerKey;
      if (hasExpired) await setMember(null);
      return response;
    },
  });

  return {
    api,
    async fetchMember({ signal }) {
      const { member } = await api('GET /me');
      // An answer from before a sign-in must not undo it.
      if (!signal.aborted) await becomeViewer(member);
      return member;
    },
    async signedIn(member, newToken) {
      if (newToken) await tokenStore?.set((token = newToken));
      await setMember(member);
    },
    signedOut: () => setMember(null),
  };
}
