import { availableParallelism } from 'node:os';
import process from 'node:process';

// Far from the county's, so that nothing passes by relying on the machine's zone.
process.env.TZ = 'UTC';

const support = (file) => `<rootDir>/test/support/${file}`;

// Babel takes a minute over React Native's source, and SWC a second.
const swc = (parser) => [
  '@swc/jest',
  {
    jsc: {
      parser,
      target: 'es2022',
      transform: { react: { runtime: 'automatic' }, useDefineForClassFields: false },
    },
  },
];
const TYPESCRIPT = swc({ syntax: 'typescript' });
const FLOW = swc({ syntax: 'flow', jsx: true, components: true, enums: true });

function onNode(displayName, folders, ...setUp) {
  return {
    displayName,
    testMatch: [`<rootDir>/${folders}/**/*.test.ts`],
    testEnvironment: support('environment.mjs'),
    transform: { '\\.ts$': TYPESCRIPT },
    setupFilesAfterEnv: ['clean-up.ts', ...setUp].map(support),
  };
}

function onPhone(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/{acceptance,phone}/**/*.test.{ts,tsx}'],
    testEnvironment: support('environment.mjs'),
    testEnvironmentOptions: {
      customExportConditions: ['require', 'react-native'],
      env: { EXPO_OS: platform },
    },
    transform: {
      '\\.tsx?$': TYPESCRIPT,
      '\\.m?js$': FLOW,
    },
    transformIgnorePatterns: [
      '/node_modules/(?!(.*react-native|@?expo|@react-navigation|standard-navigation|react-error-boundary|supercluster|kdbush))',
    ],
    setupFilesAfterEnv: ['clean-up.ts', 'drivers/phone.tsx'].map(support),
  };
}

export default {
  testTimeout: 90_000,
  // One more than the cores, since browser tests spend much of their time waiting.
  maxWorkers: Math.min(availableParallelism() + 1, 5),
  globalSetup: support('global-setup.mjs'),
  globalTeardown: support('global-teardown.mjs'),
  projects: [
    onNode('unit', '{core,server,app}/src'),
    onNode('server', 'test/{server,operation}'),
    onNode('chromium', 'test/{acceptance,browser}', 'drivers/browser.ts'),
    onPhone('ios'),
    onPhone('android'),
  ],
};
