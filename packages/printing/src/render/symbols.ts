import JsBarcode from 'jsbarcode';
import { encode } from 'uqr';

/** Rows of modules, without a quiet zone. True is black. */
export type ModuleMatrix = boolean[][];

/** Encodes one row. The encoder mixes code sets B and C: set B alone is too wide for 58 mm paper. */
export function encodeCode128(value: string): ModuleMatrix {
  const output: { encodings: { data: string }[] } = { encodings: [] };
  JsBarcode(output, value, { format: 'CODE128' });
  return [output.encodings.flatMap(({ data }) => [...data].map((bit) => bit === '1'))];
}

export function encodeQrCode(value: string): ModuleMatrix {
  return encode(value, { ecc: 'M', border: 0 }).data;
}

export function getColumnCount(modules: ModuleMatrix): number {
  return modules[0]?.length ?? 0;
}
