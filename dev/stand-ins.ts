import { searchable } from '@pizza/core/search';
import type { Geocoder } from '@pizza/server/geocoding/geocoder';
import type { WorkerScript } from '@pizza/server/imports/sheet-worker';
import type { Mailer } from '@pizza/server/mail/mailer';
import addresses from './addresses.json';

/** Prints each mail, and so each sign-in code, instead of sending it. */
export const printingMailbox: Mailer = {
  send({ to, subject, text }) {
    console.log(`\nMail to ${to}: ${subject}\n${text.replace(/^/gm, '  ')}\n`);
    return Promise.resolve();
  },
};

/** Knows the few addresses in addresses.json, whose coordinates are approximate, by number and street. */
export const addressFileGeocoder: Geocoder = {
  locate(address) {
    const known = addresses.find((entry) =>
      searchable(address).startsWith(searchable(entry.address.split(',')[0])),
    );
    return Promise.resolve(known ? { lat: known.lat, lng: known.lng } : null);
  },
};

/** The sheet worker, run from its TypeScript source. */
export const workerFromSource: WorkerScript = {
  filename: require.resolve('../server/src/imports/sheet-tasks.ts'),
  execArgv: ['--require', 'tsx/cjs'],
};
