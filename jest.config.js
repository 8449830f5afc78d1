// Jest runs only the tests that need React Native's own modules. Vitest runs the other headless tests.
import { fileURLToPath } from 'node:url';
import { TEST_PROFILE } from './test/support/test-profile.js';

const BABEL_CONFIG_PATH = fileURLToPath(new URL('apps/mobile/babel.config.js', import.meta.url));

process.env.LINGUI_CONFIG = fileURLToPath(new URL('apps/mobile/lingui.config.js', import.meta.url));

// Like Metro, Jest transforms every package, except these large ones that are plain CommonJS.
const UNTRANSFORMED_PACKAGES = [
  '@babel',
  '@jest',
  '@testing-library',
  'better-sqlite3',
  'lodash',
  'react',
  'react-test-renderer',
  'zod',
];

// These have Flow types or `jest.mock` calls, so Babel compiles them along with the app's own source.
const BABEL_PACKAGES = ['@react-native', 'jest-expo', 'react-native', 'react-native-ble-plx'];

function createProject(platform) {
  const packageTransformer = ['<rootDir>/test/mobile/native/package-transformer.cjs', { platform }];
  return {
    // Projects with the same id share a cache directory.
    id: 'courier-native',
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/mobile/native'],
    testMatch: ['**/*.test.tsx'],
    setupFiles: ['<rootDir>/test/mobile/native/native-modules.ts'],
    transform: {
      [`/node_modules/(?!(${BABEL_PACKAGES.join('|')})/).*\\.[jt]sx?$`]: packageTransformer,
      '/packages/(client|domain|printing)/src/.*\\.ts$': packageTransformer,
      '\\.[jt]sx?$': [
        '<rootDir>/test/mobile/native/babel-transformer.cjs',
        {
          configFile: BABEL_CONFIG_PATH,
          platform,
          supportsReactCompiler: TEST_PROFILE.usesReactCompilerInJest,
        },
      ],
      '\\.po$': '<rootDir>/test/mobile/native/catalog-transformer.cjs',
    },
    transformIgnorePatterns: UNTRANSFORMED_PACKAGES.map((name) => `/node_modules/${name}/`),
  };
}

export default {
  projects: TEST_PROFILE.platforms.map(createProject),
  // A second platform then finds its files compiled.
  maxWorkers: 1,
  testTimeout: 120_000,
  watchman: false,
};
