const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// jest-expo's first pattern lists the packages to transpile. These two also ship ES modules.
const [packagePattern, ...otherPatterns] = transformIgnorePatterns;
const extendedPackagePattern = packagePattern.replace('(?!(', '(?!(@shopify/flash-list|@notifee|');

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test'],
    testMatch: ['**/*.test.js'],
    testEnvironment: '<rootDir>/test/support/TimeZoneEnvironment.js',
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setupJest.js'],
    transformIgnorePatterns: [extendedPackagePattern, ...otherPatterns],
    clearMocks: true,
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // With a cold cache, the first screen test also transpiles React Native.
  testTimeout: 180_000,
};
