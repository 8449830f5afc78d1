import { formatLabelCode } from '@courier/domain/numbers/label-code';

/** Holds barcodes with these contents in front of the phone's camera. Without any, it clears the view. */
export function holdCodes(phone, ...codes) {
  return phone.page.evaluate((texts) => window.phone.camera.holdCodes(texts), codes);
}

/** Holds both codes of one label in front of the phone's camera. */
export function holdLabel(phone, number, piece = 1) {
  return holdCodes(phone, number, formatLabelCode(number, piece));
}

export async function typeNumber(phone, text) {
  await phone.getField('Receipt number').fill(text);
  await phone.getButton('Enter number').click();
}

export function getScanBanner(phone) {
  return phone.page.getByTestId('scan-result');
}

export function listSounds(phone) {
  return phone.page.evaluate(() => window.phone.scanFeedback.listSounds());
}

export const ENTRY_METHODS = [
  ['by typed number', typeNumber],
  ['by scanning', holdLabel],
];
