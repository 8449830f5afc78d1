import { createHeldReceipt, failAttempts } from '../support/delivery-actions';
import { createArrivedReceipt } from '../support/parcel-actions';
import { getLatestEvent, saveAsSelf, test } from './delivery-fixtures';
import { expect } from './fixtures';
import { getStatusLine } from './receipt-form-actions';

test("acceptance check 6: Delivered needs the receiver's name and relation", async ({
  server,
  phones,
  openPhone,
}) => {
  const { id } = await createHeldReceipt(phones);
  const phone = await openPhone(server.bdo.courier, { path: `/receipts/${id}` });

  await phone.getButton('Delivered').click();
  await phone.getField('Received by').clear();
  await phone.getButton('Save').click();
  await expect(phone.getText('Enter a name of 2 to 60 characters')).toBeVisible();
  await expect(phone.getText('Required')).toBeVisible();

  await phone.getField('Received by').fill('Pak Joko');
  await phone.getOption('Security').click();
  await phone.getButton('Save').click();
  await expect(getStatusLine(phone)).toContainText('Delivered');
  await expect(getLatestEvent(phone)).toContainText('Received by Pak Joko (Security)');
});

test('acceptance check 7: after 3 failed attempts only Return to sender is available', async ({
  server,
  phones,
  openPhone,
}) => {
  const receipt = await createHeldReceipt(phones);
  await failAttempts(phones.courier, receipt, 3);
  const phone = await openPhone(server.bdo.courier, { path: `/receipts/${receipt.id}` });

  await expect(phone.getButton('Return to sender')).toBeVisible();
  await expect(phone.getButton(/^(?!Back$|Return to sender$)/)).toHaveCount(0);

  await phone.getButton('Return to sender').click();
  await phone.getButton('Save').click();
  await expect(getStatusLine(phone)).toContainText('Returned');
});

test('delivering to the recipient takes at most 4 taps from the list, even with COD', async ({
  server,
  phones,
  openPhone,
}) => {
  const { id } = await createHeldReceipt(phones, { codAmount: 185_000 });
  const phone = await openPhone(server.bdo.courier);
  const counts = await phone.startCountingInput();

  await phone.getButton('Deliver to Siti Rahayu').click();
  await phone.getOption('Cash').click();
  await saveAsSelf(phone);

  await expect.poll(() => server.findRecord('receipt', id)).toMatchObject({ status: 'delivered' });
  expect(await counts.jsonValue()).toMatchObject({ tapCount: 4 });
});

test('the prefilled name stands only for the relation Self', async ({
  server,
  phones,
  openPhone,
}) => {
  await createHeldReceipt(phones);
  const phone = await openPhone(server.bdo.courier);
  await phone.getButton('Deliver to Siti Rahayu').click();
  await expect(phone.getField('Received by')).toHaveValue('Siti Rahayu');
  await expect(phone.page.getByRole('radio', { checked: true })).toHaveCount(0);

  await phone.getOption('Family').click();
  await expect(phone.getField('Received by')).toHaveValue('');
  await phone.getOption('Self').click();
  await expect(phone.getField('Received by')).toHaveValue('Siti Rahayu');
});

test('the fail reason Other needs its text', async ({ server, phones, openPhone }) => {
  await createHeldReceipt(phones);
  const phone = await openPhone(server.bdo.courier);
  await phone.getRow('Jl. Dago No. 112').click();

  await phone.getButton('Failed attempt').click();
  await phone.getOption('Other').click();
  await phone.getButton('Save').click();
  await expect(phone.getText('Required')).toBeVisible();

  await phone.getField('What happened?').fill('The street is flooded');
  await phone.getButton('Save').click();
  await expect(getLatestEvent(phone)).toContainText(/Failed attempt.*The street is flooded/);
});

test('a courier takes a failed parcel out again', async ({ server, phones, openPhone }) => {
  await failAttempts(phones.courier, await createHeldReceipt(phones), 1);
  const phone = await openPhone(server.bdo.courier);

  await phone.getCard('Not delivered').getByRole('button').click();
  await phone.getButton('Out for delivery').click();
  await expect(getStatusLine(phone)).toContainText(/Out for delivery.*Attempt 2 of 3/);
});

test('an agent names the holder', async ({ server, phones, openPhone }) => {
  const { id } = await createArrivedReceipt(phones.origin, phones.agent);
  const phone = await openPhone(server.bdo.agent, { path: `/receipts/${id}` });

  await phone.getButton('Out for delivery').click();
  await phone.getOption('Dedi Bandung').click();
  await expect(getLatestEvent(phone)).toContainText('With Dedi Bandung');
});

test('another courier takes a parcel over', async ({ server, phones, openPhone }) => {
  const { id } = await createHeldReceipt(phones);
  const phone = await openPhone(server.bdo.secondCourier, { path: `/receipts/${id}` });

  await phone.getButton('Take over').click();
  await phone.getButton('Back').click();
  await expect(phone.getCard('Siti Rahayu')).toBeVisible();
});

test('a collection at the counter takes one form', async ({ server, phones, openPhone }) => {
  const { id } = await createArrivedReceipt(phones.origin, phones.agent);
  const phone = await openPhone(server.bdo.agent, { path: `/receipts/${id}` });

  await phone.getButton('Collected at counter').click();
  await saveAsSelf(phone);
  await expect(getLatestEvent(phone)).toContainText(/Delivered.*Collected at counter/);
});

test("one proof delivers a stop's selected parcels", async ({ server, phones, openPhone }) => {
  const receipts = [];
  for (let index = 0; index < 3; index++) receipts.push(await createHeldReceipt(phones));
  const phone = await openPhone(server.bdo.courier);

  await phone.getButton('Deliver to Siti Rahayu').click();
  await phone.page.getByRole('checkbox', { name: receipts[1].number }).uncheck();
  await saveAsSelf(phone);

  await expect
    .poll(() => Promise.all(receipts.map(({ id }) => server.findRecord('receipt', id))))
    .toMatchObject([
      { status: 'delivered' },
      { status: 'out_for_delivery' },
      { status: 'delivered' },
    ]);
});

test("the form of another courier's parcel explains that it is closed", async ({
  server,
  phones,
  openPhone,
}) => {
  const { id } = await createHeldReceipt(phones);
  const path = `/delivery/outcome?kind=delivered&receiptIds=${id}`;
  const phone = await openPhone(server.bdo.secondCourier, { path });
  await expect(phone.getHeading('This step is not available')).toBeVisible();
});
