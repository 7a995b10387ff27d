import type { Point } from '@pizza/core/county/distance';
import { eventually } from '../eventually';
import { startServer, type TestServer } from '../server';

export type Name = string | RegExp;

export interface Launch {
  path?: string;
  /** Who is signed in on the device. */
  member?: { token: string };
  /** Where the device is. Without it, the location prompt is refused. */
  location?: Point;
  /** Lets a browser install the app for offline use, which most tests need not wait for. */
  isInstalled?: boolean;
}

/** What a person can do to the app and see of it. Chromium and the phones each provide it. */
export interface Device {
  tap(name: Name): Promise<void>;
  fill(label: string, text: string): Promise<void>;
  /** The text on screen, or that of each element with a test id. */
  texts(testId?: string): Promise<string[]>;
  typedIn(label: string): Promise<string>;
  isDisabled(name: Name): Promise<boolean>;
  /** As #RRGGBB. */
  colorOf(text: string): Promise<string>;
  map(): Promise<{ center: Point; pins: string[] }>;
  setOffline(isOffline: boolean): Promise<void>;
  /** Closes the app and opens it again, with what it has stored. */
  relaunch(): Promise<void>;
  stored(): Promise<Record<string, string>>;
}

interface Driver {
  webFolder?: string;
  open(server: TestServer, launch: Launch): Promise<Device>;
}

let driver: Driver;

/** Each Jest project's set-up file says which driver its run of the scenarios uses. */
export function driveWith(chosen: Driver) {
  driver = chosen;
}

export const startAppServer = (settings?: Record<string, string>) =>
  startServer(settings, driver.webFolder);

export function withAssertions<Driven extends Device>(device: Driven) {
  const texts = async (testId?: string) =>
    (await device.texts(testId)).map((text) => text.replace(/\s+/g, ' '));
  const matching = (name: Name) =>
    typeof name === 'string' ? expect.stringContaining(name) : expect.stringMatching(name);
  return {
    ...device,
    async sees(...names: Name[]) {
      for (const name of names)
        await eventually(async () => expect((await texts()).join()).toMatch(name));
    },
    doesNotSee: (name: Name) =>
      eventually(async () => expect((await texts()).join()).not.toMatch(name)),
    /** Exactly these rows, in this order. */
    seesRows: (testId: string, rows: Name[]) =>
      eventually(async () => expect(await texts(testId)).toEqual(rows.map(matching))),
  };
}

export const launch = async (server: TestServer, options: Launch = {}) =>
  withAssertions(await driver.open(server, options));

export type App = Awaited<ReturnType<typeof launch>>;
