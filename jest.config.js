const iosPreset = require('jest-expo/ios/jest-preset');
const androidPreset = require('jest-expo/android/jest-preset');

const SOURCE_PATTERN = '\\.[jt]sx?$';
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@gorhom',
  '@shopify',
  'nativewind',
  '@exodus/bytes',
  'ensure-string',
];
const transformIgnorePatterns = [
  `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
  '/node_modules/@react-native/babel-preset/',
];

/** Runs the `.test.tsx` files, which render components, with React Compiler as in the app. */
function createPhoneProject(platform, preset) {
  const [transformer, options] = preset.transform[SOURCE_PATTERN];
  const caller = { ...options.caller, supportsReactCompiler: true };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    transform: { [SOURCE_PATTERN]: [transformer, { ...options, caller }] },
    transformIgnorePatterns,
    setupFilesAfterEnv: ['<rootDir>/test/helpers/setup-phone.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      displayName: 'unit',
      preset: 'jest-expo/node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      transformIgnorePatterns,
    },
    createPhoneProject('ios', iosPreset),
    createPhoneProject('android', androidPreset),
  ],
};
