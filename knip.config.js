module.exports = {
  workspaces: {
    '.': {
      entry: [
        'dev/index.js',
        'dev/index.native.js',
        'dev/metro.config.js',
        'dev/functions/index.js',
        'dev/server/runJobs.mjs',
        'dev/demoData/load.mjs',
        'dev/demoData/steps/*.mjs',
        'dev/**/generate*.mjs',
        'scripts/*.mjs',
        'scripts/admin/*.mjs',
        'e2e/*.mjs',
        'e2e/*/{scenes,*.spec}.mjs',
        'bench/*.mjs',
        '**/*.test.js',
      ],
      // Named in Babel options, resolved by the Functions emulator, read as data files, or implied by app.json.
      ignoreDependencies: [
        '@babel/plugin-transform-modules-commonjs',
        'babel-plugin-transform-import-meta',
        'firebase-admin',
        'firebase-functions',
        'world-atlas',
        'expo-updates',
      ],
      ignoreUnresolved: ['espree'],
      project: ['**/*.{js,mjs}'],
    },
    functions: { entry: ['**/*.test.js'], includeEntryExports: true },
  },
};
