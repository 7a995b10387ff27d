import path from 'node:path';
import { runCommand } from '@pizza/server/operator-error';
import { DIST, exportApp } from './expo';

// This shows that the phone bundles compile. A build service makes the apps themselves.
runCommand(() => {
  // Hermes ships no compiler for Linux on Arm.
  const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';
  const args = [
    '--platform',
    'ios',
    '--platform',
    'android',
    ...(hasCompiler ? [] : ['--no-bytecode']),
  ];
  const EXPO_PUBLIC_API_URL = process.env.EXPO_PUBLIC_API_URL ?? 'https://pizza.example';
  return exportApp(args, path.join(DIST, 'phones'), { EXPO_PUBLIC_API_URL });
});
