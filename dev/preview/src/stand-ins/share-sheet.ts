export interface SharedFile {
  name: string;
  mimeType: string;
  /** A browser page cannot render a PDF, so a PDF file holds the HTML that it was made from. */
  bytes: Uint8Array<ArrayBuffer>;
}

const SHEET_STYLE =
  'box-sizing:border-box;width:100%;max-width:none;margin:auto 0 0;padding:16px;border:0;' +
  'border-radius:24px 24px 0 0;background:#e9edf2;color:#14202b;font:16px Roboto,sans-serif;' +
  'display:grid;gap:12px;overflow-wrap:anywhere';
const BUTTON_STYLE = 'min-height:48px;border:0;border-radius:24px;background:#fff;font:inherit';

function createButton(label: string, onclick: () => void): HTMLButtonElement {
  return Object.assign(document.createElement('button'), {
    textContent: label,
    style: BUTTON_STYLE,
    onclick,
  });
}

function createPdfControls({ bytes }: SharedFile): HTMLElement[] {
  const frame = Object.assign(document.createElement('iframe'), {
    title: 'Document',
    srcdoc: new TextDecoder().decode(bytes),
    style: 'width:80mm;max-width:100%;height:55vh;margin:auto;border:0',
  });
  return [frame, createButton('Print or save as PDF', () => frame.contentWindow?.print())];
}

function downloadFile({ name, mimeType, bytes }: SharedFile): void {
  const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

/** Shows a sheet in place of the system's, and resolves when it closes. */
export function showShareSheet(file: SharedFile): Promise<void> {
  const sheet = Object.assign(document.createElement('dialog'), {
    ariaLabel: 'Share sheet',
    style: SHEET_STYLE,
  });
  sheet.append(
    Object.assign(document.createElement('strong'), { textContent: `Share ${file.name}` }),
    ...(file.mimeType === 'application/pdf'
      ? createPdfControls(file)
      : [createButton('Download', () => downloadFile(file))]),
    createButton('Close share sheet', () => sheet.close()),
  );
  document.body.append(sheet);
  sheet.showModal();
  return new Promise((resolve) => {
    sheet.addEventListener('close', () => {
      sheet.remove();
      resolve();
    });
  });
}
