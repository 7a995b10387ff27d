export { createTemplate, dropAllDatabases, scratchDatabase } from './databases';
export { openMailbox } from './mailbox';
export { serve } from './serve';
export { control, launchChromium } from '../../../dev/chromium';

export const { fetch } = globalThis;
