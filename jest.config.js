const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/__tests__'],
  testMatch: ['<rootDir>/__tests__/{unit,integration}/**/*.test.{ts,tsx}'],
});

module.exports = { projects: ['ios', 'android'].map(createProject) };
