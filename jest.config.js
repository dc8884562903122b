// Dates in tests are written for one zone with daylight saving, whatever the machine's zone.
process.env.TZ = 'Europe/London';

const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@kingstinct',
  'react-error-boundary',
  'd3-',
  'internmap',
  'p-limit',
  'yocto-queue',
];

const sharedConfig = {
  transformIgnorePatterns: [
    `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
  modulePathIgnorePatterns: ['<rootDir>/(build|ios|android)/', '/\\.build/'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/release/'],
};

const createPlatformProject = (platform) => {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.jsx'],
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    moduleNameMapper: {
      '^react-native-gesture-handler$': '<rootDir>/node_modules/react-native-gesture-handler/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFilesAfterEnv: ['<rootDir>/test/support/setupReactNative.js'],
  };
};

// `.test.js` files need no React Native runtime; `.test.jsx` files run once per platform.
module.exports = {
  testTimeout: 120000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/**/*.test.js'],
      transform: { '\\.m?jsx?$': 'babel-jest' },
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
