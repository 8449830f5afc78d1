// Jest runs only the tests that need React Native's own modules. Vitest runs the other headless tests.
import { fileURLToPath } from 'node:url';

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

function createProject(platform) {
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true };
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/mobile/native'],
    testMatch: ['**/*.test.tsx'],
    setupFiles: ['<rootDir>/test/mobile/native/native-modules.ts'],
    transform: {
      '\\.[jt]sx?$': ['babel-jest', { configFile: BABEL_CONFIG_PATH, caller }],
      '\\.po$': '<rootDir>/test/mobile/native/catalog-transformer.cjs',
    },
    transformIgnorePatterns: UNTRANSFORMED_PACKAGES.map((name) => `/node_modules/${name}/`),
  };
}

export default {
  projects: [createProject('android'), createProject('ios')],
  testTimeout: 120_000,
  watchman: false,
};
