import { layOutLabel } from '@courier/printing/documents/label';
import { layOutSenderReceipt } from '@courier/printing/documents/sender-receipt';
import { renderHtml } from '@courier/printing/render/html';
import { decodeSymbols } from '../printing/decoder';
import { SEEDED_SHIPMENTS } from '../printing/seeded-shipments';
import { SERVER_URL } from '../printing/shipments';
// Playwright would start a new worker for another `test` object.
import { expect, test } from './fixtures';

const PIXELS_PER_POINT = 96 / 72;
const DOCUMENTS_PER_SCREENSHOT = 10;

const LABELS = SEEDED_SHIPMENTS.map(({ shipment, piece, options, labelCodes }) => ({
  document: layOutLabel(shipment, piece, options),
  codes: Object.values(labelCodes),
}));
const RECEIPTS = SEEDED_SHIPMENTS.map(({ shipment, options, receiptCodes }) => ({
  document: layOutSenderReceipt(shipment, SERVER_URL, options),
  codes: Object.values(receiptCodes),
}));

// 240 dots per inch, which is coarser than an office printer.
test.use({ deviceScaleFactor: 2.5 });
test.describe.configure({ timeout: 240_000 });

async function showDocuments(page, samples, paperMm) {
  const pages = renderHtml(
    samples.map((sample) => sample.document),
    paperMm,
  );
  await page.setViewportSize({ width: Math.floor(pages.widthPt * PIXELS_PER_POINT), height: 600 });
  await page.setContent(pages.html);
  return pages;
}

async function expectCodes(page, samples, paperMm) {
  for (let index = 0; index < samples.length; index += DOCUMENTS_PER_SCREENSHOT) {
    const batch = samples.slice(index, index + DOCUMENTS_PER_SCREENSHOT);
    await showDocuments(page, batch, paperMm);
    const symbols = await decodeSymbols(await page.screenshot({ fullPage: true, type: 'jpeg' }));
    expect(symbols.map(({ text }) => text).sort()).toEqual(
      batch.flatMap(({ codes }) => codes).sort(),
    );
  }
}

for (const paperMm of [58, 80]) {
  test(`the HTML of seeded labels decodes at ${paperMm} mm`, ({ page }) =>
    expectCodes(page, LABELS, paperMm));

  test(`the HTML of seeded sender receipts decodes at ${paperMm} mm`, ({ page }) =>
    expectCodes(page, RECEIPTS, paperMm));

  test(`entered text stays text and inside the page in HTML at ${paperMm} mm`, async ({ page }) => {
    for (const samples of [LABELS, RECEIPTS]) {
      await showDocuments(page, samples, paperMm);
      const sectionTexts = await page.locator('section').allTextContents();
      const missingTexts = SEEDED_SHIPMENTS.flatMap(({ texts }, index) =>
        texts
          // An HTML parser drops NUL and converts carriage returns to line feeds.
          .map(({ entered }) => entered.replaceAll('\0', '').replaceAll('\r', '\n'))
          .filter((text) => !sectionTexts[index].includes(text)),
      );
      expect(missingTexts).toEqual([]);
      await expect(page.locator('script, img')).toHaveCount(0);
      expect(await page.evaluate(() => document.documentElement.scrollWidth - innerWidth)).toBe(0);
    }
  });

  test(`a PDF has one page for each label at ${paperMm} mm`, async ({ page }) => {
    const { widthPt, heightPt } = await showDocuments(page, LABELS, paperMm);
    const pdf = await page.pdf({
      width: widthPt * PIXELS_PER_POINT,
      height: heightPt * PIXELS_PER_POINT,
    });
    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(LABELS.length);
  });
}
