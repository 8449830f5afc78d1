import { createSharing } from '@courier/mobile/src/platform/sharing';
import { expect, test, vi } from 'vitest';
import { createSharingStandIn } from '../../dev/preview/src/stand-ins/sharing';

const BYTES = new Uint8Array([1]);

test('entered text in a file name cannot change its directory', async () => {
  const shareAsync = vi.fn();
  const sharing = createSharing({ ...createSharingStandIn().libraries, shareAsync });
  await sharing.shareFile('Toko/../Andrée #1', 'csv', BYTES);
  expect(shareAsync.mock.calls[0][0]).toBe('file:///cache/shared/Toko-Andrée-1.csv');
});

test('a second share waits until the first share sheet has closed', async () => {
  const events = [];
  const shareAsync = async () => {
    events.push('open');
    await new Promise(setImmediate);
    events.push('close');
  };
  const sharing = createSharing({ ...createSharingStandIn().libraries, shareAsync });
  await Promise.all([sharing.shareFile('a', 'csv', BYTES), sharing.shareFile('b', 'csv', BYTES)]);
  expect(events).toEqual(['open', 'close', 'open', 'close']);
});

test('a PDF is rendered at its page size, whatever the system font size', async () => {
  const { libraries } = createSharingStandIn();
  const printToFileAsync = vi.fn(libraries.printToFileAsync);
  const sharing = createSharing({ ...libraries, printToFileAsync, shareAsync: vi.fn() });
  await sharing.sharePdf('Label', { html: '<p>BDO</p>', widthPt: 164, heightPt: 400 });
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>BDO</p>',
    width: 164,
    height: 400,
    textZoom: 100,
  });
});
