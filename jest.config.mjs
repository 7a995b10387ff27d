const onNode = {
  testEnvironment: 'node',
  transform: { '\\.ts$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
};

export default {
  testTimeout: 60_000,
  projects: [
    { ...onNode, displayName: 'unit', testMatch: ['<rootDir>/{core,server,app}/src/**/*.test.ts'] },
  ],
};
