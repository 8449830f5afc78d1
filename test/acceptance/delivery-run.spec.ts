import { moveUser, updateUser } from '@courier/server/users/update-user';
import {
  closeManifest,
  createArrivedReceipt,
  createDepartedManifest,
  createManifest,
  DELIVERY_PROOF,
  submitStep,
} from '../support/parcel-actions';
import { expect, test } from './fixtures';

const INACTIVE_COURIER_WARNING = 'This courier is no longer active here';

test('Add to delivery run creates a run that holds the parcel', async ({
  server,
  openPhone,
  openHeadlessPhone,
}) => {
  const receipt = await createArrivedReceipt(
    await openHeadlessPhone(server.jkt.agent),
    await openHeadlessPhone(server.bdo.agent),
  );
  const phone = await openPhone(server.bdo.agent, { path: `/receipts/${receipt.id}` });

  await phone.getRow('Add to delivery run').click();
  await phone.getButton('New manifest').click();
  await phone.getRow('Courier').click();
  await phone.getOption('Kurnia Bandung').click();
  await phone.getButton('Create manifest').click();

  await expect(phone.getText('Delivery run · Kurnia Bandung')).toBeVisible();
  await expect(phone.getButton(`Remove ${receipt.number}`)).toBeVisible();
});

test('a run warns before departure that its courier is deactivated', async ({
  server,
  openPhone,
  openHeadlessPhone,
}) => {
  const agent = await openHeadlessPhone(server.bdo.agent);
  const receipt = await createArrivedReceipt(agent, agent);
  const run = await createManifest(agent, { courierId: server.bdo.courier.id }, [receipt]);
  await closeManifest(agent, run.id);
  const phone = await openPhone(server.bdo.agent, { path: `/manifests/${run.id}` });
  await phone.getRow(receipt.number).waitFor();
  await expect(phone.getText(INACTIVE_COURIER_WARNING)).toBeHidden();

  await updateUser(server.context, server.bdo.courier, { active: false });

  await expect(phone.getText(INACTIVE_COURIER_WARNING)).toBeVisible();
  await phone.getButton('Depart').click();
  await expect(phone.page.getByRole('dialog')).toContainText(INACTIVE_COURIER_WARNING);
});

test('a run warns that its courier has moved to another branch', async ({
  server,
  openPhone,
  openHeadlessPhone,
}) => {
  const agent = await openHeadlessPhone(server.bdo.agent);
  const run = await createManifest(agent, { courierId: server.bdo.courier.id });
  const phone = await openPhone(server.bdo.agent, { path: `/manifests/${run.id}` });
  await phone.getText('Delivery run · Kurnia Bandung').waitFor();
  await expect(phone.getText(INACTIVE_COURIER_WARNING)).toBeHidden();

  await moveUser(server.context, server.bdo.courier, server.sub.id);

  await expect(phone.getText(INACTIVE_COURIER_WARNING)).toBeVisible();
});

test("a run's return lists what came back", async ({ server, openPhone, openHeadlessPhone }) => {
  const origin = await openHeadlessPhone(server.jkt.agent);
  const agent = await openHeadlessPhone(server.bdo.agent);
  const delivered = await createArrivedReceipt(origin, agent);
  const untried = await createArrivedReceipt(origin, agent);
  const run = await createDepartedManifest(agent, { courierId: server.bdo.courier.id }, [
    delivered,
    untried,
  ]);
  await submitStep(agent, 'delivery.deliver', delivered, DELIVERY_PROOF);
  const phone = await openPhone(server.bdo.agent, { path: `/manifests/${run.id}` });

  await phone.getButton('Courier is back').click();
  await expect(phone.getText('Take back 1 undelivered parcel from the courier.')).toBeVisible();
  await phone.getDialogButton('Courier is back').click();

  await expect(phone.getText('1 parcel came back')).toBeVisible();
  await expect(phone.getRow('WBJKT')).toHaveText([new RegExp(`${untried.number}.*Not attempted`)]);
});
