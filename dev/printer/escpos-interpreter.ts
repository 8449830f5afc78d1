// Implements only the ESC/POS commands that cheap printers have in common. It shares no code with
// the encoder, so that a mistake in one is not repeated in the other.
import {
  measureLineDots,
  type Alignment,
  type CharacterStyle,
  type PaperRoll,
  type StyledCharacter,
} from './paper-roll';

const NUL = 0x00;
const LINE_FEED = 0x0a;
const COMMAND_PREFIXES: Record<number, string> = { 0x1b: 'ESC', 0x1c: 'FS', 0x1d: 'GS' };
const DEFAULT_STYLE: CharacterStyle = {
  widthScale: 1,
  heightScale: 1,
  isBold: false,
  isInverted: false,
};

export const BUFFER_BYTES = 4096;

/** A parser that is suspended at each `yield` until the next byte arrives. */
type Parser<Result = void> = Generator<void, Result, number>;

function* readBytes(count: number): Parser<number[]> {
  const bytes: number[] = [];
  while (bytes.length < count) bytes.push(yield);
  return bytes;
}

function* readUint16(): Parser<number> {
  const lowByte = yield;
  const highByte = yield;
  return highByte * 256 + lowByte;
}

export class EscPosInterpreter {
  private style = DEFAULT_STYLE;
  private alignment: Alignment = 0;
  private line: StyledCharacter[] = [];
  private readonly parser = this.parseStream();

  constructor(
    private readonly paper: PaperRoll,
    private readonly reportFault: (message: string) => void,
  ) {
    this.parser.next();
  }

  /** A command may continue in a later call, also after the Bluetooth link was lost. */
  interpret(bytes: Uint8Array): void {
    for (const byte of bytes) this.parser.next(byte);
  }

  private *parseStream(): Parser {
    for (;;) {
      const byte = yield;
      const prefix = COMMAND_PREFIXES[byte];
      if (prefix) yield* this.parseCommand(`${prefix} ${String.fromCharCode(yield)}`);
      else if (byte === LINE_FEED) this.printLine();
      else if (byte >= 0x20 && byte <= 0x7e) this.addCharacter(String.fromCharCode(byte));
      else if (byte !== NUL) this.reportFault(`Unknown byte 0x${byte.toString(16)}`);
    }
  }

  private *parseCommand(name: string): Parser {
    switch (name) {
      case 'ESC @':
        this.style = DEFAULT_STYLE;
        this.alignment = 0;
        this.line = [];
        this.paper.tearOff();
        break;
      case 'FS .': // Leaves Chinese character mode, which this printer does not have.
        break;
      case 'ESC M':
      case 'ESC t':
        if ((yield) !== 0) this.reportFault(`${name} selects a font or code page other than 0`);
        break;
      case 'ESC a':
        this.alignment = ((yield) & 3) / 2;
        if (this.line.length > 0) this.reportFault('ESC a is not at the start of a line');
        break;
      case 'ESC E':
        this.style = { ...this.style, isBold: ((yield) & 1) === 1 };
        break;
      case 'GS B':
        this.style = { ...this.style, isInverted: ((yield) & 1) === 1 };
        break;
      case 'GS !': {
        const size = yield;
        this.style = {
          ...this.style,
          widthScale: ((size >> 4) & 7) + 1,
          heightScale: (size & 7) + 1,
        };
        break;
      }
      case 'GS V':
        if ((yield) > 1) this.reportFault('GS V has an unknown cut mode');
        this.paper.tearOff();
        break;
      case 'GS v':
        yield* this.parseRaster();
        break;
      default:
        this.reportFault(`Unknown command ${name}`);
    }
  }

  private *parseRaster(): Parser {
    const [subcommand, scaleMode] = yield* readBytes(2);
    const rowBytes = yield* readUint16();
    const rowCount = yield* readUint16();
    const isGarbled = rowCount > 255 || rowCount % 48 === 0 || rowBytes * rowCount >= BUFFER_BYTES;
    if (subcommand !== 0x30 || scaleMode !== 0) this.reportFault('GS v has an unknown mode');
    if (this.line.length > 0) this.reportFault('GS v is not at the start of a line');
    if (rowBytes * 8 > this.paper.widthDots) this.reportFault('A raster exceeds the paper width');
    if (isGarbled) this.reportFault(`A raster of ${rowCount} rows of ${rowBytes} bytes is garbled`);

    for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
      const bytes = yield* readBytes(rowBytes);
      this.paper.printRasterRow(
        isGarbled ? bytes.map((byte) => byte ^ (rowIndex + 1)) : bytes,
        this.alignment,
      );
    }
  }

  private addCharacter(character: string): void {
    const styled = { ...this.style, character };
    if (measureLineDots([...this.line, styled]) > this.paper.widthDots) {
      this.reportFault('A line exceeds the paper width');
      this.printLine();
    }
    this.line.push(styled);
  }

  private printLine(): void {
    this.paper.printLine(this.line, this.alignment);
    this.line = [];
  }
}
