const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@formatjs',
  'd3-',
];

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    // A fixed id lets the acceptance configuration reuse this one's transform cache.
    id: platform,
    testEnvironment: '<rootDir>/__tests__/support/environment.js',
    roots: ['<rootDir>/__tests__'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  testTimeout: 180_000,
  workerIdleMemoryLimit: '1500MB',
};
