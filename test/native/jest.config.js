module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/native'],
  globalSetup: '<rootDir>/test/native/support/generateProjects.js',
  globalTeardown: '<rootDir>/test/native/support/removeProjects.js',
  // Exporting both bundles with an empty Metro cache takes minutes.
  testTimeout: 20 * 60_000,
};
