// A fixed zone with daylight-saving time makes the date tests reproducible.
process.env.TZ = 'America/New_York';

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver.js',
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.{js,ts,tsx}'],
  testPathIgnorePatterns: ['<rootDir>/test/browser/'],
  setupFilesAfterEnv: ['./test/support/setup.js'],
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [
    'node_modules/(?!(@react-native|react-native|@react-navigation|nativewind|lucide-react-native|expo|standard-navigation|double-metaphone|react-error-boundary))',
  ],
  testTimeout: 60000,
};
