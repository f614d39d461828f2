const nodeProject = (name, extra) => ({
  displayName: name,
  rootDir: name,
  testMatch: ['**/*.test.ts'],
  transform: { '\\.ts$': '@swc/jest' },
  setupFiles: [require.resolve('./domain/testing/seed.js')],
  // Jest's sandbox makes each look-up of a global slow, and these are the busiest.
  sandboxInjectedGlobals: ['Array', 'Math', 'Number', 'Object', 'String', 'Symbol'],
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
