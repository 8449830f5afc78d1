const { formatter } = require('@lingui/format-po');

const CATALOG_DIRECTORIES = ['src/i18n', 'src/ui', 'src/features/{name}'];

/** @type {import('@lingui/conf').LinguiConfig} */
module.exports = {
  rootDir: __dirname,
  locales: ['en', 'id'],
  sourceLocale: 'en',
  format: formatter({ origins: false, printPlaceholdersInComments: false }),
  catalogs: CATALOG_DIRECTORIES.map((directory) => ({
    path: `<rootDir>/${directory}/locales/{locale}`,
    include: [`<rootDir>/${directory}/`],
  })),
};
