const aliases = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@core/(.*)$': '<rootDir>/core/$1',
  '^@catalog/(.*)$': '<rootDir>/catalog/$1',
};
const modulePathIgnorePatterns = ['<rootDir>/dist', '<rootDir>/.cache', '<rootDir>/.data'];

const node = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/{core,backend,scripts}/**/*.test.ts'],
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      { configFile: false, presets: ['babel-preset-expo'], caller: { name: 'metro', platform: 'web', isServer: true } },
    ],
  },
  moduleNameMapper: aliases,
  modulePathIgnorePatterns,
};

/** Expo's list of the packages that need Babel, with ours that ship only as ES modules. */
const transformIgnorePatterns = require('jest-expo/jest-preset').transformIgnorePatterns.map((pattern) =>
  pattern.replace('(?!(', '(?!(make-plural|@shopify/flash-list|'),
);

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
  resolver: 'react-native-worklets/jest/resolver.js',
  transformIgnorePatterns,
  setupFilesAfterEnv: ['<rootDir>/src/testing/setup.js'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/src/testing/empty.js',
    '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    // Metro takes the source, in which the worklets plugin can see the gesture's callbacks.
    '^react-native-gesture-handler/(ReanimatedSwipeable)$':
      '<rootDir>/node_modules/react-native-gesture-handler/src/components/$1',
    ...aliases,
  },
  modulePathIgnorePatterns,
});

module.exports = { testTimeout: 120000, projects: [node, phone('ios'), phone('android')] };
