module.exports = {
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>', '<rootDir>/../test/release'],
    testMatch: ['<rootDir>/**/*.test.{ts,tsx}', '**/test/release/*.test.tsx'],
  })),
};
