/** Every directory's catalogs, which Lingui's Metro transformer compiles. */
export const catalogFiles = require.context('..', true, /\/locales\/\w+\.po$/);
