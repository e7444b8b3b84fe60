// The packages that publish only ES modules or untranspiled React Native code.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@maplibre',
  '@noble',
  '@shopify',
];

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/__tests__'],
  testMatch: ['<rootDir>/__tests__/{unit,integration}/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/jestSetup.ts'],
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
});

module.exports = { testTimeout: 60_000, projects: ['ios', 'android'].map(createProject) };
