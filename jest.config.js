// Suites in these directories import no React Native module, so they run once, in Node.
const PLATFORM_INDEPENDENT_PATTERN = '/test/(backup|config|domain|i18n|storage|store)/.*\\.test\\.ts$';

// A zone with a negative UTC offset and daylight saving exposes confusion of local and UTC dates.
process.env.TZ = 'America/Los_Angeles';

const nodeProject = {
  displayName: 'node',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testRegex: PLATFORM_INDEPENDENT_PATTERN,
  setupFilesAfterEnv: ['<rootDir>/test/seedPropertyTests.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
};

function createPlatformProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    fakeTimers: { enableGlobally: true },
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testPathIgnorePatterns: [PLATFORM_INDEPENDENT_PATTERN],
    testEnvironment: '@shopify/react-native-skia/jestEnv.js',
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup.js', '@shopify/react-native-skia/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    moduleNameMapper: { '\\.css$': '<rootDir>/test/emptyModule.js' },
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
      ],
    },
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify|@gorhom|nanoid|reanimated-color-picker))',
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  globalSetup: '<rootDir>/test/compileStyles.js',
  projects: [nodeProject, createPlatformProject('ios'), createPlatformProject('android')],
};
