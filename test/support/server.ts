import { createApi } from '@pizza/core/api/client';
import { LOCAL_SETTINGS } from '../../dev/production-server';
import { afterTest } from './clean-up';
import { fixturesFor } from './fixtures';

declare global {
  const host: typeof import('./host');
}

const TEST_SETTINGS = {
  ...LOCAL_SETTINGS,
  PORT: '0',
  // The server shares its thread with the test, whose work would count as overload.
  OVERLOAD_DELAY_MS: '0',
};

/** The address of a database that lasts for this test. */
export async function newDatabase(options?: { isMigrated: boolean }) {
  const { url, drop } = await host.scratchDatabase(options);
  afterTest(drop);
  return url;
}

/** The real server, on its own PostgreSQL database and SMTP server, for the length of this test. */
export async function startServer(settings: Record<string, string> = {}, webFolder?: string) {
  const databaseUrl = settings.DATABASE_URL ?? (await newDatabase());
  const mailbox = await host.openMailbox();
  afterTest(mailbox.close);
  const server = await host.serve(
    { ...TEST_SETTINGS, DATABASE_URL: databaseUrl, SMTP_URL: mailbox.url, ...settings },
    webFolder,
  );
  afterTest(server.stop);

  const apiAs = (token: string | null) =>
    createApi({ origin: server.url, fetch: host.fetch, token: () => token });
  return {
    ...server,
    ...fixturesFor(server, apiAs),
    databaseUrl,
    mailbox,
    apiAs,
    api: apiAs(null),
  };
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;
