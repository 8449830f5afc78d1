import type { Language } from '@courier/domain/users/user';
import {
  createBanner,
  createQrCode,
  createRow,
  createText,
  RULE,
  type PrintDocument,
} from '../layout/blocks';
import type { PaperWidthMm } from '../layout/paper';
import { layOutBarcode, layOutTitle } from '../layout/sections';

/** A valid receipt number that is never issued: every branch's sequence starts at 1. */
const TEST_NUMBER = 'WBTES000000007';

const ENGLISH = {
  title: 'TEST PRINT',
  paper: 'Paper',
  left: 'left',
  right: 'right',
  widthCheck: 'The paper width is correct if both marks are on one line, at the edges.',
  scanCheck: 'Both codes should scan.',
};

const TEXT: Record<Language, typeof ENGLISH> = {
  en: ENGLISH,
  id: {
    title: 'TES CETAK',
    paper: 'Kertas',
    left: 'kiri',
    right: 'kanan',
    widthCheck: 'Lebar kertas sudah benar jika kedua tanda ada di satu baris, di tepi kertas.',
    scanCheck: 'Kedua kode harus bisa dipindai.',
  },
};

export function layOutTestPrint(paperMm: PaperWidthMm, language: Language): PrintDocument {
  const text = TEXT[language];
  return {
    language,
    blocks: [
      ...layOutTitle(text.title),
      createBanner(`${text.paper} ${paperMm} mm`, 2),
      createRow(`|< ${text.left}`, `${text.right} >|`, { isBold: true }),
      createText(text.widthCheck),
      RULE,
      ...layOutBarcode(TEST_NUMBER),
      createQrCode(TEST_NUMBER),
      createText(text.scanCheck, { align: 'center' }),
    ],
  };
}
