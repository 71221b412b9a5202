module.exports = {
  rootDir: '../..',
  testMatch: ['<rootDir>/test/browser/**/*.test.ts'],
  testTimeout: 120_000,
  globalSetup: '<rootDir>/test/browser/harness/startServer.js',
  globalTeardown: '<rootDir>/test/browser/harness/stopServer.js',
  setupFilesAfterEnv: ['<rootDir>/test/browser/harness/setupBrowser.ts'],
  transform: {
    // A function passed to `evaluate` runs in the page, where Babel's helpers do not exist.
    '\\.ts$': [
      'babel-jest',
      {
        configFile: false,
        presets: [['@babel/preset-env', { targets: { node: 'current' } }]],
        plugins: ['@babel/plugin-transform-typescript'],
      },
    ],
  },
};
