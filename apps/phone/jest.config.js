const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const [untransformedPackages, ...otherUntransformed] = transformIgnorePatterns;
const SHIPPED_AS_ES_MODULES = '@shopify/flash-list|lucide-react-native|@formatjs';

function project(platform, testFolders) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);

  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    testMatch: testFolders.map((folder) => `<rootDir>/${folder}/**/*.test?(.${platform}).ts?(x)`),
    testEnvironment: './test/serverEnvironment.js',
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      untransformedPackages.replace('.pnpm', SHIPPED_AS_ES_MODULES),
      ...otherUntransformed,
    ],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
      './test/mockNativeModules.ts',
    ],
    setupFilesAfterEnv: ['./test/setUp.ts'],
    clearMocks: true,
  };
}

module.exports = {
  maxWorkers: 2,
  workerIdleMemoryLimit: '1500MB',
  // The query cache is saved up to a second after its last change.
  workerGracefulExitTimeout: 5000,
  testTimeout: 120_000,
  globalSetup: './test/createDatabases.mjs',
  globalTeardown: './test/dropDatabases.mjs',
  projects: [
    project('ios', ['src', 'test/acceptance']),
    // Screens have no platform branches, so one preset is enough for those outside the acceptance checks.
    project('android', ['src', 'test/acceptance', 'test/screens']),
  ],
};
