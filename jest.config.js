// Local-day rules need a zone with an offset. A test file selects another with a @time-zone docblock.
process.env.TZ = 'Asia/Jakarta';

const ESM_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@gorhom',
  'immer',
  'react-redux',
  '@reduxjs/toolkit',
  'color',
];
const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

module.exports = {
  // The first render of the routes transforms every screen.
  testTimeout: 180_000,
  projects: [
    {
      displayName: 'core',
      testEnvironment: '<rootDir>/test/support/timeZoneEnvironment.js',
      testMatch: ['<rootDir>/test/{database,documents,domain,faults,services,store}/**/*.test.ts'],
      // Without Expo's preset, these tests also prove that the core runs in plain Node.
      transform: {
        '\\.ts$': [
          'babel-jest',
          {
            configFile: false,
            presets: ['@babel/preset-typescript'],
            plugins: ['@babel/plugin-transform-modules-commonjs'],
          },
        ],
      },
      setupFilesAfterEnv: ['<rootDir>/test/support/setupCore.ts'],
      moduleNameMapper,
    },
    {
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/test/{acceptance,app,device}/**/*.test.{ts,tsx}'],
      transformIgnorePatterns: [
        `/node_modules/(?!${ESM_PACKAGE_PREFIXES.join('|')})`,
        '/node_modules/@react-native/babel-preset/',
      ],
      setupFilesAfterEnv: ['<rootDir>/test/support/setupCore.ts', '<rootDir>/test/support/setupApp.ts'],
      moduleNameMapper,
    },
  ],
};
