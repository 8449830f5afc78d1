import anyAscii from 'any-ascii';

/** The transliteration of an emoji is its name, such as `:rose:`. */
const EMOJI_NAME = /^:\w+:$/;

function transliterateCharacter(character: string): string {
  const ascii = anyAscii(character);
  return EMOJI_NAME.test(ascii) ? ' ' : ascii;
}

/**
 * Reduces `text` to printable ASCII and single line feeds. Code pages differ between printers, and
 * a control character would start a printer command.
 */
export function toPrinterText(text: string): string {
  return [...text]
    .map(transliterateCharacter)
    .join('')
    .replace(/[^!-~\n]+/g, ' ')
    .replace(/\s*\n\s*/g, '\n')
    .trim();
}
