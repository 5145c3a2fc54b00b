// Jest runs only test/phone, which needs React Native's and Expo's presets. Vitest runs the rest.

/** Packages that publish ES modules or untranspiled source. */
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  'standard-navigation',
  '@shopify/react-native-skia',
  'lucide-react-native',
  '@exodus/bytes',
  'mobx',
  'd3-',
  'internmap',
  'pretendard',
];

function createProject(platformName) {
  return {
    preset: `jest-expo/${platformName}`,
    roots: ['<rootDir>/test/phone'],
    testMatch: ['**/*.test.ts?(x)'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup.js', '<rootDir>/test/phone/setup.js'],
    setupFilesAfterEnv: ['@shopify/react-native-skia/jestSetup.js'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 300_000 };
