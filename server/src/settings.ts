import { isIP } from 'node:net';
import { config as loadDotEnv } from 'dotenv';
import ipaddr from 'ipaddr.js';
import * as z from 'zod';
import { OperatorError } from './operator-error';

export type Environment = Record<string, string | undefined>;

/** A line such as `PORT=` in a .env file means that the setting is not set. */
function setting<Schema extends z.ZodType>(schema: Schema): z.ZodType<z.output<Schema>> {
  return z.preprocess((value) => (value === '' ? undefined : value), schema);
}

/** The public service when unset, and off (null) when set empty. */
function outsideService(publicUrl: string): z.ZodType<string | null> {
  return z
    .string()
    .regex(/^(https?:\/\/[\w{}.:[\]-]+(\/\S*)?)?$/, 'an http or https address, or empty for none')
    .default(publicUrl)
    .transform((url) => url || null);
}

function isSafeOrigin(address: string): boolean {
  if (!URL.canParse(address)) return false;
  const { protocol, hostname, pathname } = new URL(address);
  const isLoopback = /^(localhost|127(\.\d+){3}|\[::1\])$/.test(hostname);
  return pathname === '/' && (protocol === 'https:' || (protocol === 'http:' && isLoopback));
}

// "true" means one proxy. Trusting every hop would let any client name its own address.
function readTrustedProxies(text: string): number | string[] {
  if (text === 'true' || text === 'false') return Number(text === 'true');
  return /^\d+$/.test(text) ? Number(text) : text.split(',').map((address) => address.trim());
}

function isProxy(address: string): boolean {
  const isRange = ipaddr.isValidCIDR(address) && !address.endsWith('/0');
  return address === 'loopback' || ipaddr.isValid(address) || isRange;
}

const areProxies = (proxies: number | string[]): boolean =>
  typeof proxies === 'number' || proxies.every(isProxy);

const isHost = (host: string): boolean => host === 'localhost' || isIP(host) !== 0;

// Each message finishes the sentence "Set NAME to …".
const settingsSchema = z.object({
  DATABASE_URL: z
    .string('your PostgreSQL database, like postgres://user:password@localhost/pizza')
    .regex(/^postgres(ql)?:\/\//),
  HOST: setting(z.string().refine(isHost, 'an IP address, like 0.0.0.0').default('127.0.0.1')),
  PORT: setting(z.coerce.number('a port number, like 3000').int().min(0).max(65_535).default(3000)),
  PUBLIC_URL: z
    .string('the address that people open, like https://pizza.example.com')
    .refine(isSafeOrigin, 'an https address with no path (or http on localhost)')
    .transform((address) => new URL(address).origin),
  APP_SECRET: z.string('32 or more random characters, as from `openssl rand -hex 32`').min(32),
  SMTP_URL: setting(
    z
      .url({
        protocol: /^smtps?$/,
        hostname: /./,
        error: 'a mail server, like smtps://user:pass@host',
      })
      .optional(),
  ),
  MAIL_FROM: setting(z.string().includes('@', { error: 'the address that sends mail' }).optional()),
  CONTACT_EMAIL: setting(
    z.email({ pattern: z.regexes.html5Email, error: 'an e-mail address' }).optional(),
  ),
  TRUST_PROXY: setting(
    z
      .string()
      .default('0')
      .transform(readTrustedProxies)
      .refine(areProxies, 'the number of proxies in front of the server, or their addresses'),
  ),
  APP_ID: setting(z.string().optional()),
  APPLE_TEAM_ID: setting(z.string().optional()),
  ANDROID_CERT_SHA256: setting(z.string().optional()),
  // Also bounds how long the server takes to recover from a network that lost its connections.
  QUERY_TIMEOUT_MS: setting(
    z.coerce.number('milliseconds, like 3000').int().min(1).max(600_000).default(3_000),
  ),
  OVERLOAD_DELAY_MS: setting(z.coerce.number('milliseconds, like 1000').min(0).default(1_000)),
  MAP_TILE_URL: outsideService('https://tile.openstreetmap.org/{z}/{x}/{y}.png'),
  GEOCODER_URL: outsideService('https://geocoding.geo.census.gov'),
  OVERPASS_URL: outsideService('https://overpass-api.de/api/interpreter'),
});

export type Settings = z.infer<typeof settingsSchema>;

/** The process's environment, filled in from .env in the working directory. */
export function loadEnvironment(): Environment {
  loadDotEnv();
  return process.env;
}

function check<Checked>(schema: z.ZodType<Checked>, environment: Environment): Checked {
  const result = schema.safeParse(environment);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  throw new OperatorError(`Set ${String(path[0])} to ${message}.`);
}

export function readSettings(environment: Environment): Settings {
  return check(settingsSchema, environment);
}

// An admin command asks only for the settings that it uses.
const adminSchema = settingsSchema.pick({
  DATABASE_URL: true,
  GEOCODER_URL: true,
  OVERPASS_URL: true,
});
export type AdminSettings = z.infer<typeof adminSchema>;

export function readAdminSettings(environment: Environment): AdminSettings {
  return check(adminSchema, environment);
}

export function readSecret(environment: Environment): string {
  return check(settingsSchema.pick({ APP_SECRET: true }), environment).APP_SECRET;
}
