const UNTRANSPILED_PACKAGES = [
  'react-native.*',
  '@react-native.*',
  '@react-navigation',
  'standard-navigation',
  'expo.*',
  '@expo.*',
  '@gorhom',
  '@notifee',
  '@sentry',
  '@shopify/flash-list',
  'gifted-charts-core',
  'firebase',
  '@firebase',
  'supercluster',
  'kdbush',
];

const nodeProject = {
  testEnvironment: 'node',
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  transform: {
    '\\.m?js$': [
      'babel-jest',
      {
        configFile: false,
        plugins: ['babel-plugin-transform-import-meta', '@babel/plugin-transform-modules-commonjs'],
      },
    ],
  },
};

module.exports = {
  testTimeout: 180_000,
  projects: [
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/src/**/*.test.js'],
      modulePathIgnorePatterns: ['<rootDir>/build/'],
      setupFilesAfterEnv: ['<rootDir>/src/testing/setup.js'],
      transform: {
        '\\.m?js$': 'babel-jest',
        '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
      },
      transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
    },
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: ['<rootDir>/{functions,scripts,dev}/**/*.test.js'],
      testPathIgnorePatterns: ['/node_modules/', '\\.emulator\\.test\\.js$'],
    },
    {
      ...nodeProject,
      displayName: 'emulator',
      testMatch: ['<rootDir>/rules/**/*.test.js', '<rootDir>/**/*.emulator.test.js'],
      setupFilesAfterEnv: ['<rootDir>/functions/testing/setup.js'],
    },
  ],
};
