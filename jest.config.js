const { readdirSync } = require('node:fs');
const { availableParallelism } = require('node:os');

// test/support/fakes/<package name>.ts replaces the native side of that package.
const fakePackages = readdirSync('test/support/fakes').map((fileName) => [
  `^${fileName.replace(/\.tsx?$/, '')}$`,
  `<rootDir>/test/support/fakes/${fileName}`,
]);

const moduleNameMapper = {
  ...Object.fromEntries(fakePackages),
  '^@react-native-async-storage/async-storage$':
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  '^@/(.*)$': '<rootDir>/$1',
};

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/{screens,device}/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setupPhone.ts'],
    moduleNameMapper,
  };
}

module.exports = {
  testTimeout: 60_000,
  // Jest's default leaves one of two cores idle, and many workers exhaust PostgreSQL's connections.
  maxWorkers: Math.min(availableParallelism(), 4),
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: [
        '<rootDir>/test/{cases,config,rules,store,storage,services,server,sync}/**/*.test.ts',
      ],
      moduleNameMapper,
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
