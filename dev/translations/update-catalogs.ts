// Brings each Lingui catalog up to date with its source files and lists what needs a translator.
// With --check it writes nothing, and an outdated catalog is an error too.
import { relative } from 'node:path';
import { fileURLToPath } from 'node:url';
import { isDeepStrictEqual, parseArgs } from 'node:util';
import { getCatalogs, type CatalogType } from '@lingui/cli/api';
import { getConfig } from '@lingui/conf';

const CONFIG_PATH = fileURLToPath(new URL('../../apps/mobile/lingui.config.js', import.meta.url));

const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });
const catalogs = await getCatalogs(getConfig({ configPath: CONFIG_PATH }));
type Catalog = (typeof catalogs)[number];

function reportProblem(catalog: Catalog, locale: string, problem: string): void {
  console.error(`${relative('.', catalog.getFilename(locale))}: ${problem}`);
  process.exitCode = 1;
}

async function readMessages(catalog: Catalog, locale: string): Promise<CatalogType> {
  return (await catalog.read(locale)) ?? {};
}

function getTranslations(messages: CatalogType): Map<string, string | undefined> {
  return new Map(Object.entries(messages).map(([id, { translation }]) => [id, translation]));
}

async function saveMessages(
  catalog: Catalog,
  locale: string,
  messages: CatalogType,
): Promise<void> {
  const storedMessages = await readMessages(catalog, locale);
  if (isDeepStrictEqual(getTranslations(storedMessages), getTranslations(messages))) return;
  if (options.check) reportProblem(catalog, locale, 'outdated; run `npm run translations`');
  else await catalog.write(locale, messages);
}

/** Returns the first Indonesian translation of each message id across all catalogs. */
async function readSharedTranslations(): Promise<Map<string, string>> {
  const sharedTranslations = new Map<string, string>();
  for (const catalog of catalogs) {
    for (const [id, translation] of getTranslations(await readMessages(catalog, 'id'))) {
      if (translation && !sharedTranslations.has(id)) sharedTranslations.set(id, translation);
    }
  }
  return sharedTranslations;
}

async function updateCatalog(
  catalog: Catalog,
  sharedTranslations: Map<string, string>,
): Promise<void> {
  const extractedMessages = await catalog.collect();
  if (!extractedMessages) return reportProblem(catalog, 'en', 'a source file failed to parse');
  const sortedMessages = Object.entries(extractedMessages).sort(([, left], [, right]) =>
    (left.message ?? '').localeCompare(right.message ?? '', 'en'),
  );
  const storedMessages = await readMessages(catalog, 'id');
  const english: CatalogType = {};
  const indonesian: CatalogType = {};

  for (const [id, { message = '', context }] of sortedMessages) {
    const sharedTranslation = sharedTranslations.get(id) ?? '';
    const translation = storedMessages[id]?.translation || sharedTranslation;
    english[id] = { message, context, translation: message };
    indonesian[id] = { message, context, translation };
    if (!translation) reportProblem(catalog, 'id', `untranslated: "${message}"`);
    // The app merges all catalogs, so a message has one translation unless it has a `context`.
    if (translation !== sharedTranslation) {
      reportProblem(
        catalog,
        'id',
        `"${message}" is "${translation}" here but "${sharedTranslation}" in another catalog`,
      );
    }
  }
  await saveMessages(catalog, 'en', english);
  await saveMessages(catalog, 'id', indonesian);
}

const sharedTranslations = await readSharedTranslations();
for (const catalog of catalogs) await updateCatalog(catalog, sharedTranslations);
