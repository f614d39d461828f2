const nodeProject = (name, extra) => ({
  displayName: name,
  rootDir: name,
  testMatch: ['**/*.test.ts'],
  transform: { '\\.ts$': '@swc/jest' },
  setupFiles: [require.resolve('./domain/testing/seed.js')],
  ...extra,
});

module.exports = {
  testTimeout: 30_000,
  projects: [
    nodeProject('domain'),
    nodeProject('content'),
    nodeProject('backend', require('./backend/testing/jest.project')),
    ...require('./frontend/testing/jest.projects'),
  ],
};
