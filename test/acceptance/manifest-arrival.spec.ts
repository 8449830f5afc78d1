import { createDepartedManifest, createReceipt } from '../support/parcel-actions';
import { expect, test } from './fixtures';
import { getStatusLine } from './receipt-form-actions';
import { ENTRY_METHODS, getScanBanner, holdLabel } from './scanner-actions';

for (const [method, enterNumber] of ENTRY_METHODS) {
  test(`acceptance check 5: 2 of 3 parcels arrive and 1 is listed as missing, ${method}`, async ({
    server,
    openPhone,
    openHeadlessPhone,
  }) => {
    const origin = await openHeadlessPhone(server.jkt.agent);
    const receipts = [
      await createReceipt(origin),
      await createReceipt(origin),
      await createReceipt(origin),
    ];
    await createDepartedManifest(origin, { destinationBranchId: server.bdo.id }, receipts);
    const phone = await openPhone(server.bdo.agent, { path: '/manifests' });
    await phone.getRow('From Jakarta').click();
    await phone.getButton('Scan arrivals').click();

    await enterNumber(phone, receipts[0].number);
    await expect(phone.getHeading('1 of 3 scanned')).toBeVisible();
    await enterNumber(phone, receipts[1].number);
    await phone.getButton('Mark arrived · 1 missing').click();
    await phone.getDialogButton('Mark arrived').click();

    await expect(phone.getText('1 parcel is missing')).toBeVisible();
    await expect(phone.getRow('WBJKT')).toHaveText([new RegExp(`${receipts[2].number}.*Missing`)]);
    await expect
      .poll(() => Promise.all(receipts.map(({ id }) => server.findRecord('receipt', id))))
      .toMatchObject([
        { status: 'at_destination' },
        { status: 'at_destination' },
        { status: 'in_transit' },
      ]);
  });
}

test('a missing parcel that is scanned later shows as found', async ({
  server,
  openPhone,
  openHeadlessPhone,
}) => {
  const origin = await openHeadlessPhone(server.jkt.agent);
  const receipt = await createReceipt(origin);
  const manifest = await createDepartedManifest(origin, { destinationBranchId: server.bdo.id }, [
    receipt,
  ]);
  const phone = await openPhone(server.bdo.agent, { path: `/manifests/${manifest.id}` });
  await phone.getButton('Mark arrived').click();
  await phone.getDialogButton('Mark arrived').click();

  await phone.getButton('Scan a late parcel').click();
  await holdLabel(phone, receipt.number);
  await expect(getScanBanner(phone)).toContainText('Found · Siti Rahayu');
  await phone.getButton('Done').click();

  await expect(phone.getRow(receipt.number)).toContainText('Found later');
  await expect(phone.getText('1 parcel is missing')).toBeHidden();
});

test('a parcel on no departed manifest arrives after a confirmation', async ({
  server,
  openPhone,
  openHeadlessPhone,
}) => {
  const receipt = await createReceipt(await openHeadlessPhone(server.jkt.agent));
  const phone = await openPhone(server.bdo.agent, { path: '/scan' });
  await phone.getRow('Scan arrivals').click();

  await holdLabel(phone, receipt.number);
  await expect(phone.getHeading('Accept an unlisted parcel?')).toBeVisible();
  await phone.getDialogButton('Record arrival').click();

  await phone.getRow(receipt.number).click();
  await expect(getStatusLine(phone)).toContainText('At destination');
});

test('Record arrival on the receipt asks for its pieces', async ({
  server,
  openPhone,
  openHeadlessPhone,
}) => {
  const origin = await openHeadlessPhone(server.jkt.agent);
  const receipt = await createReceipt(origin, { pieces: 2 });
  await createDepartedManifest(origin, { destinationBranchId: server.bdo.id }, [receipt]);
  const phone = await openPhone(server.bdo.agent, { path: `/receipts/${receipt.id}` });

  await phone.getButton('Record arrival').click();
  await phone.getButton('Count 2 of 2 pieces').click();

  await expect(getStatusLine(phone)).toContainText('At destination');
});
