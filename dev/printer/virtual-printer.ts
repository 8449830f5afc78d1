import { BUFFER_BYTES, EscPosInterpreter } from './escpos-interpreter';
import { PaperRoll, type Sheet } from './paper-roll';

const PRINTABLE_DOTS = { 58: 384, 80: 576 };

export interface PrinterModel {
  deviceId: string;
  name: string;
  paperMm: 58 | 80;
  serviceUuid: string;
  characteristicUuid: string;
  /** False for a printer that only accepts writes without response, which have no flow control. */
  acknowledgesWrites: boolean;
  /** The largest MTU that the printer grants. Null when it refuses the request and stays at 23. */
  maxMtu: number | null;
  feedDotsPerSecond: number;
}

const DEFAULT_MODEL: PrinterModel = {
  deviceId: '66:22:B3:1C:58:0A',
  name: 'MPT-II',
  paperMm: 58,
  serviceUuid: '000018f0-0000-1000-8000-00805f9b34fb',
  characteristicUuid: '00002af1-0000-1000-8000-00805f9b34fb',
  acknowledgesWrites: true,
  maxMtu: 64,
  feedDotsPerSecond: 400,
};

/** A thermal printer with a finite receive buffer. It dispatches `disconnect` when its link ends. */
export class VirtualPrinter extends EventTarget {
  readonly model: PrinterModel;
  /** Describes each thing received that a real printer could misprint. */
  readonly faults: string[] = [];
  isOn = true;
  isConnected = false;
  connectionCount = 0;
  /** The number of bytes after which the link drops. Null when no drop is scheduled. */
  bytesUntilLinkDrop: number | null = null;

  private readonly paper: PaperRoll;
  private interpreter: EscPosInterpreter;
  /** The received chunks that the print head has not finished, oldest first. */
  private bufferedChunks: { byteCount: number; printedAtMs: number }[] = [];

  constructor(model: Partial<PrinterModel> = {}) {
    super();
    this.model = { ...DEFAULT_MODEL, ...model };
    this.paper = new PaperRoll(PRINTABLE_DOTS[this.model.paperMm]);
    this.interpreter = this.createInterpreter();
  }

  get sheets(): readonly Sheet[] {
    return this.paper.sheets;
  }

  setPower(isOn: boolean): void {
    this.isOn = isOn;
    if (!isOn) {
      this.interpreter = this.createInterpreter();
      this.bufferedChunks = [];
      this.disconnect();
    }
  }

  loadPaper(paperMm: PrinterModel['paperMm']): void {
    this.model.paperMm = paperMm;
    this.paper.tearOff();
    this.paper.widthDots = PRINTABLE_DOTS[paperMm];
  }

  scheduleLinkDrop(byteCount: number | null): void {
    this.bytesUntilLinkDrop = byteCount;
  }

  connect(): void {
    this.isConnected = true;
    this.connectionCount++;
  }

  disconnect(): void {
    if (!this.isConnected) return;
    this.isConnected = false;
    this.dispatchEvent(new Event('disconnect'));
  }

  getFreeBufferBytes(): number {
    this.bufferedChunks = this.bufferedChunks.filter(({ printedAtMs }) => printedAtMs > Date.now());
    return this.bufferedChunks.reduce((free, { byteCount }) => free - byteCount, BUFFER_BYTES);
  }

  receive(chunk: Uint8Array): void {
    if (this.bytesUntilLinkDrop !== null) {
      this.bytesUntilLinkDrop -= chunk.length;
      if (this.bytesUntilLinkDrop < 0) {
        this.bytesUntilLinkDrop = null;
        this.disconnect();
        return;
      }
    }
    if (chunk.length > this.getFreeBufferBytes()) {
      this.faults.push(`The receive buffer overflowed and ${chunk.length} bytes were lost`);
    } else {
      this.printChunk(chunk);
    }
  }

  /** Draws `chunk` at once, and keeps it in the buffer for as long as the paper feed would take. */
  private printChunk(chunk: Uint8Array): void {
    const fedDotsBefore = this.paper.fedDots;
    this.interpreter.interpret(chunk);
    const durationMs = ((this.paper.fedDots - fedDotsBefore) * 1000) / this.model.feedDotsPerSecond;
    const startMs = this.bufferedChunks.at(-1)?.printedAtMs ?? Date.now();
    this.bufferedChunks.push({ byteCount: chunk.length, printedAtMs: startMs + durationMs });
  }

  private createInterpreter(): EscPosInterpreter {
    return new EscPosInterpreter(this.paper, (message) => this.faults.push(message));
  }
}
