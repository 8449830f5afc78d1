import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { ICON_GLYPHS } from '@courier/mobile/src/ui/icon-glyphs';
import { expect, test } from 'vitest';

const STYLESHEET_PATH = createRequire(import.meta.url).resolve(
  '@mdi/font/css/materialdesignicons.css',
);
const GLYPH_RULE_PATTERN = /\.mdi-([\w-]+)::before \{\s*content: "\\(\w+)"/g;

test('every icon has the code point that the font gives its name', () => {
  const rules = [...readFileSync(STYLESHEET_PATH, 'utf8').matchAll(GLYPH_RULE_PATTERN)];
  const codePoints = new Map(rules.map(([, name, hexDigits]) => [name, parseInt(hexDigits, 16)]));

  const expectedEntries = Object.keys(ICON_GLYPHS).map((name) => [name, codePoints.get(name)]);

  expect(Object.entries(ICON_GLYPHS)).toEqual(expectedEntries);
});
