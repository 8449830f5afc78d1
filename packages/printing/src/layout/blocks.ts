// A document is a list of blocks. It names no paper width: each renderer wraps text to its own.
import type { Language } from '@courier/domain/users/user';

/** A multiple of the normal character size. */
export type TextScale = 1 | 2 | 3 | 4;

interface RowStyle {
  scale: TextScale;
  isBold: boolean;
}

interface TextStyle extends RowStyle {
  align: 'left' | 'center';
}

export interface TextBlock extends TextStyle {
  kind: 'text';
  text: string;
}

/** One text at each margin. `right` moves to the next line when both do not fit. */
export interface RowBlock extends RowStyle {
  kind: 'row';
  left: string;
  right: string;
}

/** White, centered text on a black band. */
export interface BannerBlock {
  kind: 'banner';
  text: string;
  scale: TextScale;
}

export type Block =
  | TextBlock
  | RowBlock
  | BannerBlock
  | { kind: 'rule' }
  | { kind: 'space'; lineCount: number }
  | { kind: 'barcode'; value: string }
  | { kind: 'qr'; value: string };

/** A row of pictures, which only a PDF can hold. They are `data:` URIs because iOS loads no local file. */
export interface ImageBlock {
  kind: 'images';
  dataUris: string[];
  heightMm: number;
}

export interface PrintDocument<DocumentBlock = Block> {
  language: Language;
  blocks: DocumentBlock[];
}

export type PdfDocument = PrintDocument<Block | ImageBlock>;

export const RULE: Block = { kind: 'rule' };

export function createText(text: string, style: Partial<TextStyle> = {}): Block {
  return { kind: 'text', text, scale: 1, isBold: false, align: 'left', ...style };
}

export function createRow(left: string, right: string, style: Partial<RowStyle> = {}): Block {
  return { kind: 'row', left, right, scale: 1, isBold: false, ...style };
}

export function createBanner(text: string, scale: TextScale): Block {
  return { kind: 'banner', text, scale };
}

export function createSpace(lineCount = 1): Block {
  return { kind: 'space', lineCount };
}

export function createQrCode(value: string): Block {
  return { kind: 'qr', value };
}
