// This file has a process of its own, so that no other test has raised the peak memory.
import { constants, deflateRawSync } from 'node:zlib';
import { zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { parseBytes } from './price-lists';

const MEGABYTE = 1024 * 1024;
const MEMORY_CAP_KB = 200 * 1024;

/** Builds an archive whose sheet inflates to 2 GB and declares a size of 2 MB. */
function createZipBomb() {
  const block = deflateRawSync(Buffer.alloc(MEGABYTE, ' '), {
    finishFlush: constants.Z_FULL_FLUSH,
  });
  const stream = Buffer.concat([...Array(2048).fill(block), deflateRawSync('')]);
  const archive = Buffer.from(zipSync({ 'xl/worksheets/sheet1.xml': stream }, { level: 0 }));
  // Sets the compression method of the local and the central header from stored to deflate.
  archive.writeUInt16LE(8, 8);
  archive.writeUInt16LE(8, archive.lastIndexOf('PK\x01\x02') + 10);
  return archive;
}

test('a small workbook that unpacks to gigabytes is refused within the memory cap', async () => {
  const bomb = createZipBomb();
  const peakBeforeKb = process.resourceUsage().maxRSS;

  expect((await parseBytes(bomb)).refusal.code).toBe('import_workbook_too_large');
  expect(process.resourceUsage().maxRSS - peakBeforeKb).toBeLessThan(MEMORY_CAP_KB);
});
