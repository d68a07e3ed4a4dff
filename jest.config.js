const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

/** Packages that ship only ES modules, in addition to the preset's list. */
const TRANSFORMED_PACKAGES = [
  '@shopify/flash-list',
  'lucide-react-native',
  'react-error-boundary',
];

/** Reading a global in Jest's VM is slow, and React reads these per element. */
const INJECTED_GLOBALS = ['Array', 'Error', 'Math', 'Object'];

function createProject(preset, platform, testOptions) {
  const [packagePattern, ...otherPatterns] = preset.transformIgnorePatterns;
  const babelTransform = [
    'babel-jest',
    {
      caller: {
        name: 'metro',
        bundler: 'jest',
        // As on a phone. The default also transpiles classes and async functions.
        engine: 'hermes',
        platform,
        supportsReactCompiler: true,
      },
    },
  ];
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test'],
    resolver: 'react-native-reanimated/jest/resolver',
    moduleNameMapper: {'^@/(.*)$': '<rootDir>/$1'},
    transform: {'\\.[jt]sx?$': babelTransform, '\\.mjs$': babelTransform},
    transformIgnorePatterns: [
      packagePattern.replace('(?!(', `(?!(${TRANSFORMED_PACKAGES.join('|')}|`),
      ...otherPatterns,
    ],
    sandboxInjectedGlobals: INJECTED_GLOBALS,
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    ...testOptions,
  };
}

module.exports = {
  // The first test of a file also transforms the modules that it renders.
  testTimeout: 120_000,
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: '100%',
  // Each file that renders the app leaves its modules in the worker's heap.
  workerIdleMemoryLimit: '1GB',
  projects: [
    createProject(iosPreset, 'ios', {
      testMatch: ['**/*.test.ts?(x)', '!**/*.android.test.ts?(x)'],
    }),
    createProject(androidPreset, 'android', {
      testMatch: ['**/*.android.test.ts?(x)'],
    }),
  ],
};
