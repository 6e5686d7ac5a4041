const preset = require('@react-native/jest-preset');

const UNTRANSPILED_PACKAGES = [
  '@react-native',
  '@react-navigation',
  '@formatjs',
  'react-native',
  'lucide-react-native',
  'react-error-boundary',
  'standard-navigation',
  'mobx',
  'uuid',
];

function createProject(displayName, defaultPlatform, testMatch) {
  return {
    displayName,
    preset: '@react-native/jest-preset',
    haste: { ...preset.haste, defaultPlatform },
    roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'],
    testMatch,
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpJest.ts'],
  };
}

const ACCEPTANCE_TESTS = '<rootDir>/test/acceptance/**/*.test.{ts,tsx}';

module.exports = {
  testTimeout: 60_000,
  projects: [
    createProject('unit', 'ios', ['<rootDir>/{src,dev}/**/*.test.{ts,tsx}']),
    createProject('ios', 'ios', [ACCEPTANCE_TESTS]),
    createProject('android', 'android', [ACCEPTANCE_TESTS]),
  ],
};
