// Compiles a Lingui catalog for Jest, as Lingui's Metro transformer does for the app.
const { createCompiledCatalog } = require('@lingui/cli/api');
const { formatter } = require('@lingui/format-po');
const { basename } = require('node:path');

module.exports = {
  process(source, filename) {
    const entries = Object.entries(formatter().parse(source, { filename }));
    const messages = Object.fromEntries(entries.map(([id, { translation }]) => [id, translation]));
    return { code: createCompiledCatalog(basename(filename, '.po'), messages, {}).source };
  },
};
