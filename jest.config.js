const TRANSFORMED_PACKAGES = [
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'react-native[^/]*',
  'standard-navigation',
  'uuid',
];

/** Runs the tests that render the app, as one platform. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', './test/setupHermes.ts'],
    setupFilesAfterEnv: ['./test/setupNativeMocks.ts'],
    testMatch: ['<rootDir>/test/**/*.test.tsx'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
  };
}

module.exports = {
  projects: [
    {
      displayName: 'logic',
      setupFiles: ['./test/setupHermes.ts'],
      testMatch: ['<rootDir>/{scripts,src,test}/**/*.test.ts'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
  testTimeout: 60_000,
};
