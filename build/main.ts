import { runCommand } from '@pizza/server/operator-error';
import { buildServer } from './server';
import { buildWeb } from './web';

runCommand(async () => {
  await Promise.all([buildServer(), buildWeb()]);
});
