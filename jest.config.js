// The React Native projects run separately: their libraries cannot load with --experimental-vm-modules.

/** A project that runs in plain Node, without React Native. */
function createNodeProject(displayName, testMatch, overrides = {}) {
  return {
    displayName,
    testMatch: testMatch.map(pattern => `<rootDir>/${pattern}`),
    testEnvironmentOptions: { customExportConditions: ['@ovoo/source', 'node'] },
    modulePathIgnorePatterns: ['<rootDir>/(core|backend)/dist/', '<rootDir>/.data/'],
    // Jest cannot `require` the browser builds of these packages, which are ES modules only.
    moduleNameMapper: { '^(csv-parse|csv-stringify)/browser/esm/sync$': '$1/sync' },
    transform: {
      '\\.tsx?$': [
        '@swc/jest',
        {
          jsc: {
            target: 'es2022',
            parser: { syntax: 'typescript', decorators: true },
            transform: {
              legacyDecorator: true,
              decoratorMetadata: true,
              react: { runtime: 'automatic' },
            },
          },
          // `import()` stays native, which loads ESM-only packages.
          module: { type: 'commonjs', ignoreDynamic: true },
        },
      ],
    },
    ...overrides,
  };
}

module.exports = {
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createNodeProject('core', ['core/**/*.test.ts']),
    createNodeProject('backend', ['backend/**/*.test.ts']),
    createNodeProject('services', ['mobile/src/**/*.test.ts'], {
      testPathIgnorePatterns: ['/node_modules/', '/device/native/'],
    }),
    createNodeProject('dev', ['dev/**/*.test.ts']),
    createNodeProject('contract', ['test/contract/**/*.test.ts']),
    createNodeProject('simulation', ['test/simulation/**/*.test.ts']),
  ],
};
