// The fake clock reports UTC, so `Date` must use it too, on any machine.
process.env.TZ = 'UTC';

const APP_SOURCE_PATTERN = '^(?!.*(node_modules|__tests__)).*/src/.+\\.tsx?$';

const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'd3-',
];

/** @param {'ios' | 'android'} platform */
function createProject(platform) {
  const caller = { name: 'metro', bundler: 'metro', platform };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/__tests__/**/*.test.ts?(x)'],
    modulePathIgnorePatterns: ['<rootDir>/server/.venv', '/dist/_expo/'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    moduleNameMapper: {
      '\\.svg$': '<rootDir>/test/SvgMock.ts',
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@assets/(.*)$': '<rootDir>/assets/$1',
      '^@test/(.*)$': '<rootDir>/test/$1',
      '^axios$': require.resolve('axios'),
    },
    transform: {
      [APP_SOURCE_PATTERN]: [
        'babel-jest',
        {
          // As in Metro: React Compiler decides the render counts, and modules load on first use.
          caller: { ...caller, supportsReactCompiler: true },
          presets: [['babel-preset-expo', { lazyImports: true }]],
        },
      ],
      '\\.m?[jt]sx?$': ['babel-jest', { caller }],
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The default leaves one core idle, which doubles the time on two.
  maxWorkers: '100%',
  // With an empty cache, the first test that renders the app also transforms React Native.
  testTimeout: 300_000,
};
