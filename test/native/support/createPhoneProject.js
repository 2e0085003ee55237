const path = require('node:path');

/** Returns the Jest project for `platform`. A `<name>.<platform>.test.ts` runs only on that one. */
module.exports = function createPhoneProject(platform) {
  const otherPlatform = platform === 'ios' ? 'android' : 'ios';
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: path.resolve(__dirname, '../../..'),
    testMatch: ['<rootDir>/test/native/*.test.ts'],
    testPathIgnorePatterns: [`\\.${otherPlatform}\\.test\\.ts$`],
    // As in a release, the React Compiler processes the app's code and not its dependencies.
    transform: { '^(?!.*node_modules).*\\.tsx?$': ['babel-jest', { caller }] },
    // The preset's list, with uuid added: these packages give a phone ES modules, Flow or JSX.
    transformIgnorePatterns: ['/node_modules/(?!@?react-native|@?expo|standard-navigation|uuid/)'],
    resolver: '<rootDir>/test/native/support/resolveModule.js',
    setupFilesAfterEnv: ['<rootDir>/test/native/support/setup.ts'],
  };
};
