const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  // These packages ship ES modules only, so they are transformed like jest-expo's own list.
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace(
      '(?!(',
      '(?!(@formatjs|@gorhom|@shopify|@exodus|markdown-it-cjk-friendly|get-east-asian-width|p-limit|yocto-queue|',
    ),
  ),
};

function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/src/**/*.test.tsx', '<rootDir>/src/services/**/*.test.ts'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setupNativeModules.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/src/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/services/'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
