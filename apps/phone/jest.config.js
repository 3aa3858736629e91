const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const [untransformedPackages, ...otherUntransformed] = transformIgnorePatterns;
const SHIPPED_AS_ES_MODULES = '@shopify/flash-list|lucide-react-native|@formatjs';
const ALREADY_COMPILED = ['/react-native/Libraries/Renderer/implementations/', '/lib/commonjs/.*\\.js$'];
const SOURCE_FILES = '\\.[jt]sx?$';

function project(platform, testFolders) {
  const [babel, options] = require(`jest-expo/${platform}/jest-preset`).transform[SOURCE_FILES];
  // As Metro does. The preset alone compiles for an older engine, which takes longer and gives slower code.
  const forHermes = [babel, { ...options, caller: { ...options.caller, engine: 'hermes' } }];

  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    testMatch: testFolders.map((folder) => `<rootDir>/${folder}/**/*.test?(.${platform}).ts?(x)`),
    testEnvironment: './test/serverEnvironment.js',
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { [SOURCE_FILES]: forHermes, '\\.mjs$': forHermes },
    transformIgnorePatterns: [
      untransformedPackages.replace('.pnpm', SHIPPED_AS_ES_MODULES),
      ...otherUntransformed,
      ...ALREADY_COMPILED,
    ],
    // Looking up a global is slow in Jest's sandbox, and React looks these up for every element.
    sandboxInjectedGlobals: ['Array', 'Error', 'JSON', 'Map', 'Math', 'Number', 'Object', 'Set', 'String'],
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
  testSequencer: './test/monthFirstSequencer.js',
  testTimeout: 120_000,
  globalSetup: './test/createDatabases.mjs',
  globalTeardown: './test/dropDatabases.mjs',
  projects: [
    project('ios', ['src', 'test/acceptance']),
    // Screens have no platform branches, so one preset is enough for those outside the acceptance checks.
    project('android', ['src', 'test/acceptance', 'test/screens']),
  ],
};
