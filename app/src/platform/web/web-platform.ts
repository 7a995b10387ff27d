import { commonParts, filePicker } from '../common-parts';
import type { Locator, Platform } from '../platform';
import { focusKeeper } from './focus';
import { WebDatePicker } from './web-date-picker';
import { WebMap } from './web-map';

const locator: Locator = {
  isAllowed: async () =>
    (await navigator.permissions.query({ name: 'geolocation' })).state === 'granted',
  locate: () =>
    new Promise((resolve, reject) => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
        (error) =>
          error.code === error.PERMISSION_DENIED ? resolve(null) : reject(new Error(error.message)),
        { timeout: 10_000, maximumAge: 5 * 60_000 },
      );
    }),
};

function listen<Name extends keyof WindowEventMap>(
  names: Name[],
  listener: (event: WindowEventMap[Name]) => void,
): () => void {
  const stop = new AbortController();
  for (const name of names) window.addEventListener(name, listener, { signal: stop.signal });
  return () => stop.abort();
}

export const webPlatform: Platform = {
  ...commonParts,
  origin: window.location.origin,
  tokenStore: null,
  locator,
  Map: WebMap,
  DatePicker: WebDatePicker,
  pickFile: filePicker(async ({ file }) => new Uint8Array(await new Response(file).arrayBuffer())),
  afterNavigating: focusKeeper(),
  askBeforeClosing: () => listen(['beforeunload'], (event) => event.preventDefault()),
  onConnectionChange: (listener) => listen(['online', 'offline'], listener),

  onShortcut: (key, listener) =>
    listen(['keydown'], (event) => {
      const isElsewhere =
        event.target instanceof Element && event.target.closest('input, textarea, [role=dialog]');
      const isPlain = !event.repeat && !event.ctrlKey && !event.metaKey && !event.altKey;
      if (event.key.toLowerCase() === key && isPlain && !isElsewhere) listener();
    }),

  async shareLink(title, url) {
    if (typeof navigator.share !== 'function') {
      await navigator.clipboard.writeText(url);
      return 'copied';
    }
    // It rejects when the user closes the share sheet.
    await navigator.share({ title, url }).catch(() => {});
    return 'shared';
  },

  saveFile(name, text) {
    const href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    URL.revokeObjectURL(href);
    return Promise.resolve();
  },
};
