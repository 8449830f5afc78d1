import { readdirSync } from 'node:fs';
import { join } from 'node:path';

const SOURCE_DIRECTORY = join(__dirname, '../../../apps/mobile/src');

/** Implements Metro's `require.context` for a directory of the app's source. */
export function createRequireContext(directory, filePattern) {
  const baseDirectory = join(SOURCE_DIRECTORY, directory);
  const keys = readdirSync(baseDirectory, { recursive: true })
    .filter((path) => filePattern.test(path))
    .map((path) => `./${path}`);
  const requireFile = (key) => jest.requireActual(join(baseDirectory, key));
  return Object.assign(requireFile, { keys: () => keys });
}
