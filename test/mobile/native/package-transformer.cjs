// Compiles a package's TypeScript, JSX and ES modules for Jest, many times faster than Babel does.
const { transformSync } = require('esbuild');

module.exports = {
  process(source, filename, { transformerConfig: { platform } }) {
    const { code } = transformSync(source, {
      sourcefile: filename,
      loader: /\.(tsx?)$/.exec(filename)?.[1] ?? 'jsx',
      format: 'cjs',
      jsx: 'automatic',
      supported: { 'dynamic-import': false },
      define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
    });
    return { code };
  },
};
