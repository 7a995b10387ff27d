import type { Fetch } from '@pizza/core/api/client';
import type { Point } from '@pizza/core/county/distance';
import type { Place } from '@pizza/core/places/place';
import type { ComponentType } from 'react';

export type Pin = Pick<Place, 'id' | 'name' | 'type' | 'lat' | 'lng'>;

export interface MapProps {
  pins: readonly Pin[];
  /** The map moves when these change. `span` is the degrees of latitude to fit in view. */
  center: Point;
  span: number;
  /** Where the resident is, marked with a dot. */
  origin?: Point | null;
  /** A picture of a map, which lets the page around it scroll. */
  isStill?: boolean;
  onPressPin?: (id: string) => void;
  onPressMap?: (point: Point) => void;
}

export interface DatePickerProps {
  label: string;
  /** Dates are YYYY-MM-DD, and an empty string is none. */
  value: string;
  earliest?: string;
  latest?: string;
  onChange: (day: string) => void;
}

export interface Storage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface TokenStore {
  get(): Promise<string | null>;
  set(token: string | null): Promise<void>;
}

export interface Locator {
  /** Whether the location can be had without asking. */
  isAllowed(): Promise<boolean>;
  /** Asks if need be. Null is a refusal, and a rejection means that there is no fix. */
  locate(): Promise<Point | null>;
}

export interface PickedFile {
  name: string;
  size: number;
  read(): Promise<Uint8Array<ArrayBuffer>>;
}

/** All that differs between a phone, a browser and a test. Each entry point hands in its own. */
export interface Platform {
  /** The server's address, which also serves the web app. */
  origin: string;
  fetch: Fetch;
  storage: Storage;
  /** Null in a browser, whose session is a cookie that scripts cannot read. */
  tokenStore: TokenStore | null;
  locator: Locator;
  Map: ComponentType<MapProps>;
  DatePicker: ComponentType<DatePickerProps>;
  sha256: (text: string) => Promise<string>;
  openLink: (url: string) => Promise<void>;
  shareLink: (title: string, url: string) => Promise<'shared' | 'copied'>;
  pickFile: () => Promise<PickedFile | null>;
  saveFile: (name: string, text: string) => Promise<void>;
  afterNavigating?: () => void;
  /** These return a function that stops listening. */
  onConnectionChange: (listener: () => void) => () => void;
  onShortcut?: (key: string, listener: () => void) => () => void;
  askBeforeClosing?: () => () => void;
}
