const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
};

// A .test.ts file tests logic in plain Node. A .test.tsx file renders screens, once per platform.
module.exports = {
  testTimeout: 120_000,
  maxWorkers: '100%',
  // A larger worker needs more than the 500 ms that Jest allows it to exit.
  workerIdleMemoryLimit: '768MB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
    },
    ...['ios', 'android'].map((platform) => ({
      ...sharedConfig,
      preset: `jest-expo/${platform}`,
      testMatch: ['<rootDir>/test/**/*.test.tsx'],
      setupFilesAfterEnv: ['<rootDir>/test/support/screen-setup.ts'],
    })),
  ],
};
