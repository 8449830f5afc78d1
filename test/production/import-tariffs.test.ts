import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { listCurrentTariffs } from '@courier/server/tariffs/current-tariffs';
import { expect } from 'vitest';
import { test as serverTest } from '../support/server-fixtures';
import { runAdmin } from '../support/server-process';

const test = serverTest.extend('importLines', ({ server }, { onCleanup }) => {
  const directory = mkdtempSync(join(tmpdir(), 'courier-import-'));
  onCleanup(() => rmSync(directory, { recursive: true }));
  const path = join(directory, 'tarif.csv');
  const { database, databaseUrl } = server.context;

  return async (lines, options = []) => {
    writeFileSync(path, lines.join('\n'));
    const result = await runAdmin(databaseUrl, [
      'import-tariffs',
      '--branch',
      'JKT',
      ...options,
      path,
    ]);
    const tariffs = await listCurrentTariffs(database, server.jkt.id);
    const prices = new Map(tariffs.map((tariff) => [tariff.destinationCity, tariff.pricePerKg]));
    return { ...result, prices };
  };
});

test('a dry run prints the changes and writes nothing', async ({ importLines }) => {
  const { exitCode, stdout, prices } = await importLines(
    ['Kota;Harga', 'Ambon;60.000'],
    ['--dry-run'],
  );

  expect(exitCode).toBe(0);
  expect(stdout).toContain('Kota Ambon, regular: 60000 per kg');
  expect(prices.has('Kota Ambon')).toBe(false);
});

test('an open question stops the whole import', async ({ importLines }) => {
  const { exitCode, stdout, prices } = await importLines([
    'Kota;Harga',
    'Batam;30.000',
    'Bogor;7.000',
  ]);

  expect(exitCode).toBe(1);
  expect(stdout).toContain('Row 3: "Bogor" may be Kota Bogor or Kabupaten Bogor');
  expect(prices.has('Kota Batam')).toBe(false);
});

test('a problem stops the whole import and names its cell', async ({ importLines }) => {
  const { exitCode, stdout, prices } = await importLines([
    'Kota;Harga',
    'Batam;30.000',
    'Palu;1 - 2 JT',
  ]);

  expect(exitCode).toBe(1);
  expect(stdout).toContain('cell B3 "1 - 2 JT": the amount is a range');
  expect(prices.has('Kota Batam')).toBe(false);
});

test('options answer every kind of question', async ({ importLines }) => {
  const { exitCode, prices } = await importLines(
    [
      'Kota;Harga Modal;Harga Jual',
      'Bogor;500;7000',
      'Meulaboh;500;40000',
      'Tual;500;80000',
      'Tual;500;90000',
      'Palu;500;nego',
    ],
    [
      '--column=price=C',
      '--ambiguous-cities=kota',
      '--city=Meulaboh=Aceh Barat',
      '--several-prices=highest',
      '--skip-problems',
    ],
  );

  expect(exitCode).toBe(0);
  expect(Object.fromEntries(prices)).toMatchObject({
    'Kota Bogor': 7000,
    'Kabupaten Aceh Barat': 40_000,
    'Kota Tual': 90_000,
  });
});
