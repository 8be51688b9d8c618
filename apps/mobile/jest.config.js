const shippedUncompiled = [
  '@react-native',
  'react-native',
  '@react-navigation',
  '@flyerhq',
  '@scure',
  '@noble',
  'uilib-native',
  'uuid',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src'],
  globalSetup: '<rootDir>/testing/start-stand-in.js',
  globalTeardown: '<rootDir>/testing/stop-stand-in.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/testing/native-modules.js'],
  transformIgnorePatterns: [`node_modules/(?!${shippedUncompiled.join('|')})`],
  // The tests share one stand-in, and its faults.
  maxWorkers: 1,
  // Cached replies keep timers for minutes.
  forceExit: true,
  testTimeout: 400_000,
};
