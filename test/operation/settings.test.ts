import { readSettings } from '@pizza/server/settings';

const REQUIRED = {
  DATABASE_URL: 'postgres://localhost/pizza',
  PUBLIC_URL: 'https://pizza.example.com/',
  APP_SECRET: 'x'.repeat(32),
};

test.each([
  ['DATABASE_URL', undefined, 'your PostgreSQL database'],
  ['DATABASE_URL', 'mysql://localhost/pizza', 'your PostgreSQL database'],
  ['HOST', 'https://pizza.example.com', 'an IP address'],
  ['PORT', 'eighty', 'a port number'],
  ['PORT', '80.5', 'a port number'],
  ['PORT', '65536', 'a port number'],
  ['PUBLIC_URL', undefined, 'the address that people open'],
  ['PUBLIC_URL', 'pizza.example.com', 'an https address'],
  ['PUBLIC_URL', 'http://pizza.example.com', 'an https address'],
  ['PUBLIC_URL', 'https://example.com/pizza', 'an https address'],
  ['APP_SECRET', 'x'.repeat(31), '32 or more random characters'],
  ['SMTP_URL', 'mail.example.com:25', 'a mail server'],
  ['SMTP_URL', 'smtp:mail.example.com', 'a mail server'],
  ['MAIL_FROM', 'Pizza', 'the address that sends mail'],
  ['CONTACT_EMAIL', 'curators', 'an e-mail address'],
  ['TRUST_PROXY', 'yes', 'the number of proxies'],
  ['TRUST_PROXY', '0.0.0.0/0', 'the number of proxies'],
  ['QUERY_TIMEOUT_MS', '0', 'milliseconds'],
  ['OVERLOAD_DELAY_MS', '-1', 'milliseconds'],
  ['MAP_TILE_URL', 'https://tiles.example.com; script-src *', 'an http or https address'],
])('%s=%s is refused with what to set instead', (name, value, advice) => {
  expect(() => readSettings({ ...REQUIRED, [name]: value })).toThrow(`Set ${name} to ${advice}`);
});

test('an empty setting takes its default, but an empty outside service is off', () => {
  expect(readSettings({ ...REQUIRED, HOST: '', PORT: '', GEOCODER_URL: '' })).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
    PUBLIC_URL: 'https://pizza.example.com',
    TRUST_PROXY: 0,
    QUERY_TIMEOUT_MS: 3_000,
    GEOCODER_URL: null,
    OVERPASS_URL: 'https://overpass-api.de/api/interpreter',
  });
});
