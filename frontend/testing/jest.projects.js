const path = require('node:path');

const UNTRANSPILED = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@shopify/flash-list',
  'expo.*',
  '@expo.*',
];

module.exports = ['ios', 'android'].map((platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: path.dirname(__dirname),
  testMatch: ['**/*.test.ts?(x)'],
  // Tests that join the app's services to a real server run once, in Node.
  testPathIgnorePatterns: ['/node_modules/', '\\.server\\.test\\.ts$'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '../domain/testing/seed.js'].map((file) =>
    require.resolve(file, { paths: [path.dirname(__dirname)] }),
  ),
  setupFilesAfterEnv: ['<rootDir>/testing/nativeModules.js'],
  transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED.join('|')})/)`],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    '^axios$': '<rootDir>/../node_modules/axios/dist/node/axios.cjs',
  },
}));
