const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const reactNativeDirectories = ['components', 'src/hooks', 'src/services', 'link/apple'];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      moduleNameMapper,
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: [
        '/node_modules/',
        ...reactNativeDirectories.map((directory) => `<rootDir>/${directory}/`),
      ],
      transform: { '\\.tsx?$': '@swc/jest' },
      // Global lookups through Jest's sandbox would dominate the signal-processing tests.
      sandboxInjectedGlobals: ['Math'],
    },
    {
      displayName: 'react-native',
      preset: 'jest-expo',
      moduleNameMapper,
      testMatch: reactNativeDirectories.map(
        (directory) => `<rootDir>/${directory}/**/*.test.{ts,tsx}`,
      ),
    },
  ],
};
