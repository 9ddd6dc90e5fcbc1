const SCREEN_TEST_PATTERN = '<rootDir>/tests/(screens|acceptance)/.*\\.test\\.js$';
const IGNORED_MODULE_PATHS = ['<rootDir>/dist', '<rootDir>/dev/dist'];

function createScreenProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/{screens,acceptance}/**/*.test.js'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setupScreenTests.js'],
    transform: { '\\.mjs$': 'babel-jest' },
    modulePathIgnorePatterns: IGNORED_MODULE_PATHS,
  };
}

module.exports = {
  // Routes compile inside the first test of each file.
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/tests/**/*.test.js'],
      testPathIgnorePatterns: [SCREEN_TEST_PATTERN],
      modulePathIgnorePatterns: IGNORED_MODULE_PATHS,
      transform: { '\\.m?js$': 'babel-jest' },
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
