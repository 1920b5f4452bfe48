// Name prefixes of the packages that publish ES modules, JSX or Flow.
const UNTRANSPILED_PACKAGES = [
  '@fortawesome',
  '@react-native',
  '@react-navigation',
  'nativewind',
  'react-native',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['<rootDir>/test/**/*.test.{js,jsx}'],
  testPathIgnorePatterns: ['<rootDir>/test/e2e/'],
  testTimeout: 60_000,
  setupFilesAfterEnv: [
    '<rootDir>/test/setup/failOnConsole.js',
    '<rootDir>/test/setup/libraries.js',
  ],
  transform: {
    '\\.jsx$': 'babel-jest',
    '\\.svg$': '<rootDir>/test/setup/svgTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
  ],
};
