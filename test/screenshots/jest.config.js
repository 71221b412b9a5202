const browserConfig = require('../browser/jest.config');

module.exports = {
  ...browserConfig,
  testMatch: ['<rootDir>/test/screenshots/*.screenshots.ts'],
};
