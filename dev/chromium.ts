import { OperatorError } from '@pizza/server/operator-error';
import { chromium, type Browser, type Locator, type Page } from 'playwright-core';
import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

// Each new window otherwise draws its unseen toolbar in a renderer of its own, which doubles its cost.
const UNUSED_FEATURES = [
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'WebUIOmniboxPopup',
  'WebUIReloadButton',
  'SpareRendererForSitePerProcess',
  'MediaRouter',
  'OptimizationHints',
  'PaintHolding',
  'Translate',
];

/** The system's Chromium, which can reach nothing but loopback, from a page or from a service worker. */
export function launchChromium(...flags: string[]): Promise<Browser> {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new OperatorError('Install Chromium, or set CHROMIUM_PATH to it.');
  return chromium.launch({
    executablePath,
    args: [
      '--disable-gpu',
      `--disable-features=${UNUSED_FEATURES.join()}`,
      '--no-proxy-server',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      ...flags,
    ],
  });
}

/** Whatever can be pressed and has this accessible name. */
export function control(page: Page, name: string | RegExp): Locator {
  return (['button', 'tab', 'radio', 'checkbox', 'switch'] as const)
    .map((role) => page.getByRole(role, { name, exact: true }))
    .reduce((any, next) => any.or(next));
}
