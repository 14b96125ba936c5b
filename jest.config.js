const ES_MODULE_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@bacons',
  '@gorhom',
  '@quidone',
  '@shopify/flash-list',
  'make-plural',
  'p-limit',
  'standard-navigation',
  'yocto-queue',
];

const sharedConfig = {
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
  transformIgnorePatterns: [
    `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    // Metro resolves this source too. Worklets in the CommonJS build capture whole modules.
    moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
    resolver: 'react-native-worklets/jest/resolver.js',
    testMatch: ['<rootDir>/test/{acceptance,adapters,screens}/**/*.test.js'],
    setupFilesAfterEnv: [
      '<rootDir>/test/support/setUpClock.js',
      '<rootDir>/test/support/setUpPlatform.js',
    ],
  };
}

// Workers inherit this zone. A logic test selects another with `setTimeZone`.
process.env.TZ = 'UTC';

module.exports = {
  // The first test of a screen file also transforms and loads the whole app.
  testTimeout: 240_000,
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testEnvironment: '<rootDir>/test/support/TimeZoneEnvironment.js',
      testMatch: ['<rootDir>/test/{domain,i18n,services,store,theme}/**/*.test.js'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setUpClock.js'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
    { ...sharedConfig, displayName: 'e2e', testMatch: ['<rootDir>/test/e2e/**/*.test.js'] },
  ],
};
