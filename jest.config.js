process.env.TZ = 'UTC';

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
];

const ADAPTER_TESTS = '<rootDir>/mobile/src/{adapters,tasks}/**/*.test.ts';

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/mobile'],
    testMatch: ['<rootDir>/mobile/**/*.test.tsx', ADAPTER_TESTS],
    setupFilesAfterEnv: ['<rootDir>/mobile/test/setUpNativeMocks.js'],
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      roots: ['<rootDir>/mobile', '<rootDir>/dev'],
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '/mobile/src/(adapters|tasks)/'],
      // These tests simulate days. Native syntax and direct access to globals run much faster.
      transform: { '\\.[jt]sx?$': ['babel-jest', { caller: { isServer: true } }] },
      sandboxInjectedGlobals: ['Array', 'JSON', 'Math', 'Object', 'Promise', 'Reflect'],
    },
    createPlatformProject('android'),
    createPlatformProject('ios'),
  ],
};
