const ignoreAllBut = packages => [`/node_modules/(?!(${packages.join('|')})/)`];
const esModules = ['lodash-es', 'uuid', 'jose', 'p-limit', 'yocto-queue', 'plist'];

module.exports = {
  // With a cold cache, a test that imports the app also pays for transforming it.
  testTimeout: 180_000,
  projects: [
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      testMatch: ['<rootDir>/(src|test/app)/**/*.test.ts?(x)'],
      setupFiles: ['react-native-gesture-handler/jestSetup', './test/support/nativeModules.ts'],
      transformIgnorePatterns: ignoreAllBut([
        ...esModules,
        '@?react-native[^/]*',
        '@react-navigation',
        '@bugsnag',
        '@dr.pogodin',
        '@reduxjs',
        '@sayem314',
        'react-redux',
        'immer',
        'expo-checkbox',
      ]),
    },
    {
      displayName: 'node',
      testEnvironment: 'node',
      // Global lookups are slow in Jest's sandbox, and the image code calls Math per pixel.
      sandboxInjectedGlobals: ['Math'],
      testMatch: ['<rootDir>/(domain|server|dev|scripts|test)/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/app/'],
      transform: {
        '\\.[jt]s$': [
          'babel-jest',
          {
            configFile: false,
            presets: [
              ['@babel/preset-env', { targets: { node: 'current' } }],
              '@babel/preset-typescript',
            ],
          },
        ],
      },
      transformIgnorePatterns: ignoreAllBut(esModules),
    },
  ],
};
