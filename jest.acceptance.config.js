module.exports = {
  ...require('./jest.config'),
  globalSetup: '<rootDir>/dev/testServer/globalSetup.ts',
  globalTeardown: '<rootDir>/dev/testServer/globalTeardown.ts',
};
