import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { runExpo } from '../../dev/preview/host/run-expo';
import { TEST_PROFILE } from '../support/test-profile';

const EXPORT_TIMEOUT_MS = 600_000;
const HERMES_MAGIC_NUMBER = 0x1f1903c103bc1fc6n;
const PREVIEW_PACKAGE_PATTERN =
  /node_modules\/(@sqlite\.org|react-native-web|better-sqlite3|zxing-wasm)\//;

const outputDirectory = mkdtempSync(join(tmpdir(), 'courier-export-'));

function readOutput(path) {
  return readFileSync(join(outputDirectory, path));
}

function getBundlePath(platform) {
  return JSON.parse(readOutput('metadata.json')).fileMetadata[platform].bundle;
}

function listSourcePaths(platform) {
  return JSON.parse(readOutput(`${getBundlePath(platform)}.map`)).sources;
}

beforeAll(async () => {
  const platformOptions = TEST_PROFILE.platforms.flatMap((platform) => ['--platform', platform]);
  const outputOptions = ['--source-maps', '--output-dir', outputDirectory];
  await runExpo('apps/mobile', ['export', ...platformOptions, ...outputOptions]);
}, EXPORT_TIMEOUT_MS);

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe.each(TEST_PROFILE.platforms)('the %s bundle', (platform) => {
  test('is Hermes bytecode', () => {
    expect(readOutput(getBundlePath(platform)).readBigUInt64LE()).toBe(HERMES_MAGIC_NUMBER);
  });

  test('holds the routes, the translations and the device adapters', () => {
    expect(listSourcePaths(platform)).toEqual(
      expect.arrayContaining([
        '/apps/mobile/src/app/(tabs)/more.tsx',
        '/apps/mobile/src/ui/locales/id.po',
        '/apps/mobile/src/platform/device-services.ts',
      ]),
    );
  });

  test('holds nothing from dev/ or test/', () => {
    expect(listSourcePaths(platform).filter((path) => /^\/(dev|test)\//.test(path))).toEqual([]);
  });

  // Paper's Babel plugin imports the whole library for an export that it cannot map, such as MD3DarkTheme.
  test("leaves out Paper's unused components", () => {
    const unusedPattern = /react-native-paper\/.*\/DataTable\//;
    expect(listSourcePaths(platform).filter((path) => unusedPattern.test(path))).toEqual([]);
  });

  test("holds none of the preview's packages", () => {
    expect(listSourcePaths(platform).filter((path) => PREVIEW_PACKAGE_PATTERN.test(path))).toEqual(
      [],
    );
  });
});
