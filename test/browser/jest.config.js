module.exports = {
  rootDir: __dirname,
  globalSetup: './support/globalSetup.js',
  globalTeardown: './support/globalTeardown.js',
  transform: {},
  maxWorkers: 1,
  testTimeout: 180_000,
};
