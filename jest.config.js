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

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['<rootDir>/src/testing/setup.js'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/src/testing/empty.js',
    '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    ...aliases,
  },
  modulePathIgnorePatterns,
});

module.exports = { testTimeout: 120000, projects: [node, phone('ios'), phone('android')] };
