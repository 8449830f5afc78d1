const { cpSync } = require('node:fs');
const { dirname, join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// Metro cannot bundle sqlite-wasm, so public/sqlite-worker.js loads it as static files.
const sqliteDirectory = dirname(require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm'));
cpSync(sqliteDirectory, join(__dirname, 'public/sqlite-wasm'), { recursive: true });

const config = getDefaultConfig(__dirname);
config.transformer.babelTransformerPath = require.resolve('@lingui/metro-transformer/expo');
config.resolver.sourceExts.push('po');
config.resolver.assetExts.push('wasm', 'woff2');

module.exports = config;
