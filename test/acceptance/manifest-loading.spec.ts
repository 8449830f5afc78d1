import { createManifest, createReceipt, submitStep } from '../support/parcel-actions';
import { expect, test } from './fixtures';
import { getStatusLine } from './receipt-form-actions';
import { ENTRY_METHODS, getScanBanner, holdLabel, listSounds, typeNumber } from './scanner-actions';

for (const [method, enterNumber] of ENTRY_METHODS) {
  test(`acceptance check 4: an outbound manifest takes only parcels for its branch, ${method}`, async ({
    server,
    openPhone,
    openHeadlessPhone,
  }) => {
    const agent = await openHeadlessPhone(server.jkt.agent);
    const receipt = await createReceipt(agent);
    await submitStep(agent, 'receipt.receive', receipt);
    const surabayaReceipt = await createReceipt(agent, { destinationCity: 'Kota Surabaya' });
    const manifest = await createManifest(agent, { destinationBranchId: server.bdo.id });
    const phone = await openPhone(server.jkt.agent, { path: `/manifests/${manifest.id}` });
    await phone.getButton('Add parcels').click();

    await enterNumber(phone, receipt.number);
    await expect(getScanBanner(phone)).toContainText('Added · Siti Rahayu');
    await enterNumber(phone, surabayaReceipt.number);
    await expect(getScanBanner(phone)).toContainText(
      'Wrong destination: this parcel goes to Kota Surabaya.',
    );

    expect(await listSounds(phone)).toEqual(['accepted', 'refused']);
    await expect(phone.getHeading('1 parcel')).toBeVisible();
    await phone.getRow(`${receipt.number} Siti`).click();
    await expect(getStatusLine(phone)).toContainText('In manifest');
  });
}

test('a manifest needs a destination, and is listed with its vehicle note', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(server.jkt.agent, { path: '/manifests' });
  await phone.goOffline();
  await expect(phone.getHeading('No active manifests')).toBeVisible();
  await phone.getButton('Create').click();
  await phone.getField('Vehicle note').fill('B 9021 KXT');
  await phone.getButton('Create manifest').click();
  await expect(phone.getText('Required')).toBeVisible();

  await phone.getRow('Destination branch').click();
  await phone.getOption('Bandung (BDO)').click();
  await phone.getButton('Create manifest').click();
  await expect(phone.getHeading('Add parcels')).toBeVisible();
  await phone.getButton('Done').click();
  await expect(phone.getHeading('MFJKT000000015')).toBeVisible();
  await phone.getButton('Back').click();
  await expect(phone.getRow('MFJKT000000015')).toContainText(/To Bandung.*Open.*B 9021 KXT/);
});

test('a phone without numbers says so before a manifest is filled in', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(null);
  await phone.page.route('**/number-blocks/reserve', (route) => route.abort());
  await phone.signIn(server.jkt.agent);

  await phone.navigate('/manifests/new');

  await expect(phone.getText('Connect to sync before creating more manifests')).toBeVisible();
});

test('a reopened manifest whose last parcel is removed cannot close and can be deleted', async ({
  server,
  openPhone,
  openHeadlessPhone,
}) => {
  const agent = await openHeadlessPhone(server.jkt.agent);
  const receipt = await createReceipt(agent);
  const manifest = await createManifest(agent, { destinationBranchId: server.bdo.id }, [receipt]);
  const phone = await openPhone(server.jkt.agent, { path: '/manifests' });
  await phone.getRow(manifest.code).click();

  await phone.getButton('Close manifest').click();
  await expect(phone.getText('Closed')).toBeVisible();
  await expect(phone.getButton(`Remove ${receipt.number}`)).toBeHidden();
  await phone.selectMenuItem('Reopen');
  await phone.getButton(`Remove ${receipt.number}`).click();
  await expect(phone.getHeading('No parcels yet')).toBeVisible();
  await expect(phone.getButton('Close manifest')).toBeHidden();

  await phone.selectMenuItem('Delete manifest');
  await phone.getDialogButton('Delete manifest').click();
  await expect(phone.getHeading('No active manifests')).toBeVisible();
  await expect
    .poll(() => server.findRecord('receipt', receipt.id))
    .toMatchObject({ status: 'at_origin' });
});

test('a parcel whose labels are not all scanned is listed as short before departure', async ({
  server,
  openPhone,
  openHeadlessPhone,
}) => {
  const agent = await openHeadlessPhone(server.jkt.agent);
  const { number } = await createReceipt(agent, { pieces: 3 });
  const manifest = await createManifest(agent, { destinationBranchId: server.bdo.id });
  const phone = await openPhone(server.jkt.agent, { path: `/manifests/${manifest.id}` });
  await phone.getButton('Add parcels').click();

  await holdLabel(phone, number, 3);
  await expect(getScanBanner(phone)).toContainText('1 of 3 pieces');
  await holdLabel(phone, number, 1);
  await expect(getScanBanner(phone)).toContainText('2 of 3 pieces');
  await phone.getButton('Done').click();

  await phone.getButton('Close manifest').click();
  await expect(phone.getText('2 of 3 pieces loaded')).toBeVisible();
  await phone.getButton('Depart').click();
  await expect(phone.page.getByRole('dialog')).toContainText('1 parcel is short of pieces');
});

test('the pieces of a typed number are counted by hand', async ({
  server,
  openPhone,
  openHeadlessPhone,
}) => {
  const agent = await openHeadlessPhone(server.jkt.agent);
  const { number } = await createReceipt(agent, { pieces: 3 });
  const manifest = await createManifest(agent, { destinationBranchId: server.bdo.id });
  const phone = await openPhone(server.jkt.agent, { path: `/manifests/${manifest.id}/load` });

  await typeNumber(phone, number);
  await phone.getButton('Count pieces').click();
  await phone.page.getByRole('checkbox', { name: '2/3' }).click();
  await phone.getButton('Count 2 of 3 pieces').click();
  await expect(phone.getText('2 of 3 pieces loaded')).toBeVisible();

  await phone.getButton(`Count the pieces of ${number}`).click();
  await phone.getButton('Count 3 of 3 pieces').click();
  await expect(getScanBanner(phone)).toContainText('3 of 3 pieces');
  await expect(phone.getText(/pieces loaded/)).toBeHidden();
});

test('a same-city manifest arrives in one tap', async ({
  server,
  openPhone,
  openHeadlessPhone,
}) => {
  const agent = await openHeadlessPhone(server.bdo.agent);
  const receipt = await createReceipt(agent);
  const manifest = await createManifest(agent, { destinationBranchId: server.bdo.id }, [receipt]);
  const phone = await openPhone(server.bdo.agent, { path: `/manifests/${manifest.id}` });

  await phone.getButton('Ready to deliver').click();

  await expect(phone.getRow('Siti Rahayu')).toContainText('Arrived');
  await expect
    .poll(() => server.findRecord('manifest', manifest.id))
    .toMatchObject({ status: 'arrived' });
});

test("Add to manifest offers only the open manifests for the receipt's branch", async ({
  server,
  openPhone,
  openHeadlessPhone,
}) => {
  const agent = await openHeadlessPhone(server.jkt.agent);
  const receipt = await createReceipt(agent);
  const manifest = await createManifest(agent, { destinationBranchId: server.bdo.id });
  await createManifest(agent, { destinationBranchId: server.sub.id });
  const phone = await openPhone(server.jkt.agent, { path: `/receipts/${receipt.id}` });

  await phone.getButton('Add to manifest').click();
  await expect(phone.getRow('MFJKT')).toHaveText([/To Bandung/]);
  await phone.getRow('To Bandung').click();

  await expect(getStatusLine(phone)).toContainText('In manifest');
  await phone.getRow('Outbound manifest').click();
  await expect(phone.getHeading(manifest.code)).toBeVisible();
});
