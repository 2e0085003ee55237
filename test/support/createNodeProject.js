const path = require('node:path');

/** Returns the Jest project for the tests in `test/<directoryName>`, which run in plain Node. */
module.exports = function createNodeProject(directoryName) {
  return {
    displayName: directoryName,
    rootDir: path.resolve(__dirname, '../..'),
    testEnvironment: 'node',
    testMatch: [`<rootDir>/test/${directoryName}/**/*.test.ts`],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    // jose ships only ES modules.
    transformIgnorePatterns: ['/node_modules/(?!jose/)'],
  };
};
