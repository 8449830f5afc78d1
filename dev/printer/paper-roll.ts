import glyphs from './font/glyphs.json' with { type: 'json' };

/** The bits of each row of each character. The file has three hexadecimal digits per row. */
const GLYPH_ROWS = new Map(
  Object.entries(glyphs).map(([character, digits]) => [
    character,
    digits.match(/.../g)?.map((rowDigits) => parseInt(rowDigits, 16)),
  ]),
);
const GLYPH_WIDTH_DOTS = 12;
const GLYPH_HEIGHT_DOTS = 24;
const LINE_SPACING_DOTS = 30;

/** The paper of one document. */
export interface Sheet {
  widthDots: number;
  /** One byte per dot; 1 is black. */
  rows: Uint8Array[];
  /** The text of each printed line. */
  lines: string[];
}

export interface CharacterStyle {
  widthScale: number;
  heightScale: number;
  isBold: boolean;
  isInverted: boolean;
}

export interface StyledCharacter extends CharacterStyle {
  character: string;
}

/** The share of the free width that lies left of the content: 0 left, 0.5 center, 1 right. */
export type Alignment = number;

export function measureLineDots(characters: readonly StyledCharacter[]): number {
  return characters.reduce((sum, { widthScale }) => sum + widthScale * GLYPH_WIDTH_DOTS, 0);
}

/** Draws one character with its bottom edge on the last of `rows`. */
function drawCharacter(rows: Uint8Array[], left: number, styled: StyledCharacter): void {
  const { character, widthScale, heightScale, isBold, isInverted } = styled;
  const glyphRows = GLYPH_ROWS.get(character) ?? [];
  rows.slice(-GLYPH_HEIGHT_DOTS * heightScale).forEach((row, y) => {
    const bits = glyphRows[Math.floor(y / heightScale)] ?? 0;
    if (bits === 0 && !isInverted) return;
    const weightedBits = isBold ? bits | (bits >> 1) : bits;
    for (let x = 0; x < GLYPH_WIDTH_DOTS * widthScale; x++) {
      const column = Math.floor(x / widthScale);
      const isSet = ((weightedBits >> (GLYPH_WIDTH_DOTS - 1 - column)) & 1) === 1;
      if (isSet !== isInverted) row[left + x] = 1;
    }
  });
}

/** Returns the sheet as RGBA pixels, the format of `ImageData`. */
export function drawSheetPixels({ widthDots, rows }: Sheet): Uint8ClampedArray<ArrayBuffer> {
  const pixels = new Uint8ClampedArray(widthDots * rows.length * 4).fill(255);
  rows.forEach((row, y) => {
    for (let x = 0; x < widthDots; x++) {
      const offset = (y * widthDots + x) * 4;
      if (row[x]) pixels[offset] = pixels[offset + 1] = pixels[offset + 2] = 0;
    }
  });
  return pixels;
}

/** The print head and the paper that has passed it. */
export class PaperRoll {
  readonly sheets: Sheet[] = [];
  fedDots = 0;
  private currentSheet: Sheet | null = null;

  constructor(public widthDots: number) {}

  tearOff(): void {
    this.currentSheet = null;
  }

  printLine(characters: readonly StyledCharacter[], alignment: Alignment): void {
    // A blank line after a cut does not start a sheet.
    if (!this.currentSheet && characters.length === 0) return;
    const heightScale = Math.max(1, ...characters.map((styled) => styled.heightScale));
    const textHeight = heightScale * GLYPH_HEIGHT_DOTS;
    const textRows = this.feedPaper(Math.max(textHeight, LINE_SPACING_DOTS)).slice(0, textHeight);
    let left = this.getLeftEdge(measureLineDots(characters), alignment);
    for (const styled of characters) {
      drawCharacter(textRows, left, styled);
      left += measureLineDots([styled]);
    }
    this.openSheet().lines.push(characters.map(({ character }) => character).join(''));
  }

  /** Prints eight dots per byte, the most significant bit first. Dots past the edge are lost. */
  printRasterRow(bytes: readonly number[], alignment: Alignment): void {
    const dots = new Uint8Array(bytes.length * 8);
    bytes.forEach((byte, index) => {
      for (let bit = 0; bit < 8; bit++) dots[index * 8 + bit] = (byte >> (7 - bit)) & 1;
    });
    const [row] = this.feedPaper(1);
    row?.set(dots.slice(0, this.widthDots), this.getLeftEdge(dots.length, alignment));
  }

  private getLeftEdge(contentDots: number, alignment: Alignment): number {
    return Math.max(0, Math.floor((this.widthDots - contentDots) * alignment));
  }

  private feedPaper(dotCount: number): Uint8Array[] {
    const rows = Array.from({ length: dotCount }, () => new Uint8Array(this.widthDots));
    this.openSheet().rows.push(...rows);
    this.fedDots += dotCount;
    return rows;
  }

  private openSheet(): Sheet {
    if (!this.currentSheet) {
      this.currentSheet = { widthDots: this.widthDots, rows: [], lines: [] };
      this.sheets.push(this.currentSheet);
    }
    return this.currentSheet;
  }
}
