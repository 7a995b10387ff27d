/** The server's address from its build setting. A release never sends a password over plain http. */
export function serverOrigin(setting: unknown, isRelease: boolean): string {
  const address = typeof setting === 'string' ? setting : '';
  if (!(isRelease ? /^https:\/\// : /^https?:\/\//).test(address)) {
    throw new Error('Set EXPO_PUBLIC_API_URL to the https address of your server.');
  }
  return address.replace(/\/$/, '');
}
