import { expect, test } from './fixtures';

async function leaveEditedForm(phone) {
  await phone.getField(/^Notes/).fill('Ring the side bell');
  await phone.getButton('Back').click();
  await expect(phone.getHeading('Leave without saving?')).toBeVisible();
}

test('"Keep editing" keeps the text of an edited form', async ({ server, openPhone }) => {
  const phone = await openPhone(server.jkt.agent, { path: '/pickups/new' });
  await leaveEditedForm(phone);

  await phone.getDialogButton('Keep editing').click();

  await expect(phone.getField(/^Notes/)).toHaveValue('Ring the side bell');
});

test('"Leave" closes an edited form', async ({ server, openPhone }) => {
  const phone = await openPhone(server.jkt.agent, { path: '/pickups/new' });
  await leaveEditedForm(phone);

  await phone.getDialogButton('Leave').click();

  await expect(phone.page.getByRole('tablist')).toBeVisible();
});
