// A zone with daylight saving, far from UTC, in which mistakes with days and hours show.
process.env.TZ = 'America/Chicago';

module.exports = {
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>', '<rootDir>/../test/release'],
    testMatch: ['<rootDir>/**/*.test.{ts,tsx}', '**/test/release/*.test.tsx'],
  })),
};
