// Far from the county's, so that nothing passes by relying on the machine's zone.
process.env.TZ = 'UTC';

const support = (file) => `<rootDir>/test/support/${file}`;

function onNode(displayName, folders, ...setUp) {
  return {
    displayName,
    testMatch: [`<rootDir>/${folders}/**/*.test.ts`],
    testEnvironment: support('environment.mjs'),
    transform: { '\\.ts$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
    setupFilesAfterEnv: ['clean-up.ts', ...setUp].map(support),
  };
}

function onPhone(platform) {
  const babel = {
    presets: ['babel-preset-expo'],
    plugins: ['@babel/plugin-transform-dynamic-import'],
    caller: { name: 'metro', bundler: 'metro', platform },
  };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/{acceptance,phone}/**/*.test.{ts,tsx}'],
    testEnvironment: support('environment.mjs'),
    testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
    transform: { '\\.[jt]sx?$': ['babel-jest', babel], '\\.mjs$': ['babel-jest', babel] },
    transformIgnorePatterns: [
      '/node_modules/(?!(.*react-native|@?expo|@react-navigation|standard-navigation|react-error-boundary|supercluster|kdbush))',
    ],
    setupFilesAfterEnv: ['clean-up.ts', 'drivers/phone.tsx'].map(support),
  };
}

export default {
  testTimeout: 90_000,
  maxWorkers: '100%',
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
