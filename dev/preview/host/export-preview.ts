import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { runExpo } from './run-expo';

const ROOT_DIRECTORY = fileURLToPath(new URL('../../..', import.meta.url));
const PREVIEW_DIRECTORY = join(ROOT_DIRECTORY, 'dev/preview');
export const EXPORT_DIRECTORY = join(PREVIEW_DIRECTORY, 'dist');
const SOURCE_HASH_PATH = join(EXPORT_DIRECTORY, 'source-hash.txt');

const SOURCE_PATHS = ['package-lock.json', 'packages', 'apps/mobile', 'dev/preview', 'dev/printer'];
const GENERATED_NAME_PATTERN = /^(node_modules|dist|android|ios|sqlite-wasm|\..*|.*\.tsbuildinfo)$/;

function listSourceFiles(path: string): string[] {
  if (statSync(path).isFile()) return [path];
  return readdirSync(path)
    .filter((name) => !GENERATED_NAME_PATTERN.test(name))
    .flatMap((name) => listSourceFiles(join(path, name)));
}

function hashSourceFiles(): string {
  const hash = createHash('sha256');
  for (const file of SOURCE_PATHS.flatMap((path) => listSourceFiles(join(ROOT_DIRECTORY, path)))) {
    hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** Exports the preview for the web, unless its sources are unchanged. Returns the directory. */
export async function exportPreview(): Promise<string> {
  const sourceHash = hashSourceFiles();
  const isCurrent =
    existsSync(SOURCE_HASH_PATH) && readFileSync(SOURCE_HASH_PATH, 'utf8') === sourceHash;
  if (!isCurrent) {
    await runExpo(PREVIEW_DIRECTORY, ['export', '--platform', 'web', '--no-minify']);
    writeFileSync(SOURCE_HASH_PATH, sourceHash);
  }
  return EXPORT_DIRECTORY;
}
