import { updateUser } from '@courier/server/users/update-user';
import { PASSWORD } from '../support/test-company';
import { expect, test } from './fixtures';
import { submitNewAgent } from './user-actions';

const NEW_PASSWORD = 'kata-sandi-baru';

async function getSignInStatus(server, user, password) {
  const body = { email: user.authSubject, password };
  return (await server.sendRequest('POST', '/auth/login', body)).status;
}

test('an email that is in use is refused at its field', async ({ server, openPhone }) => {
  const phone = await openPhone(server.jkt.supervisor, { path: '/users' });

  await submitNewAgent(phone, 'agent.bdo@example.com', NEW_PASSWORD);

  await expect(phone.getText('Another user already has this email')).toBeVisible();
  await expect(phone.getField('Email')).toBeFocused();
});

test('adding a user offline says so and keeps the form', async ({ server, openPhone }) => {
  const phone = await openPhone(server.jkt.supervisor, { path: '/users' });
  await phone.goOffline();

  await submitNewAgent(phone, 'rina@example.com', NEW_PASSWORD);

  await expect(phone.getText(/This needs a connection/)).toBeVisible();
  await expect(phone.getField('Name')).toHaveValue('Rina Wati');
});

test('a changed role shows in the list', async ({ server, openPhone }) => {
  const phone = await openPhone(server.jkt.supervisor, { path: '/users' });

  await phone.getRow('Ani Jakarta').click();
  await phone.getOption('Courier').click();
  await phone.getButton('Save').click();

  await expect(phone.getRow('Ani Jakarta')).toContainText('Courier');
});

test('deactivation shows the last sync and marks the user', async ({
  server,
  openPhone,
  openHeadlessPhone,
}) => {
  await openHeadlessPhone(server.jkt.courier);
  const phone = await openPhone(server.jkt.supervisor, { path: `/users/${server.jkt.courier.id}` });

  await phone.getRow('Deactivate').click();
  await expect(phone.getText(/^Last sync: Today/)).toBeVisible();
  await phone.getDialogButton('Deactivate').click();

  await expect(phone.getButton('Reactivate')).toBeVisible();
  expect(await getSignInStatus(server, server.jkt.courier, PASSWORD)).toBe(403);
});

test('a reactivated user can sign in', async ({ server, openPhone }) => {
  const { courier, supervisor } = server.jkt;
  await updateUser(server.context, courier, { active: false });
  const phone = await openPhone(supervisor, { path: `/users/${courier.id}` });

  await phone.getButton('Reactivate').click();

  await expect(phone.getText('Kurnia Jakarta can now sign in')).toBeVisible();
  expect(await getSignInStatus(server, courier, PASSWORD)).toBe(200);
});

test("a supervisor resets a user's password", async ({ server, openPhone }) => {
  const phone = await openPhone(server.jkt.supervisor, { path: `/users/${server.jkt.agent.id}` });

  await phone.getRow('Reset password').click();
  await phone.getField('New password').fill(NEW_PASSWORD);
  await phone.getDialogButton('Reset password').click();

  await expect(phone.getText(/^Password reset/)).toBeVisible();
  expect(await getSignInStatus(server, server.jkt.agent, NEW_PASSWORD)).toBe(200);
});

test('a courier changes their own password after mistyping the current one', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(server.jkt.courier, { path: '/more' });
  await phone.getRow('Change password').click();
  await phone.getField('Current password').fill('mistyped');
  await phone.getField('New password').fill(NEW_PASSWORD);
  await phone.getButton('Save').click();
  await expect(phone.getText('This is not your current password')).toBeVisible();

  await phone.getField('Current password').fill(PASSWORD);
  await phone.getButton('Save').click();

  await expect(phone.getText('Password changed')).toBeVisible();
  expect(await getSignInStatus(server, server.jkt.courier, NEW_PASSWORD)).toBe(200);
});

test('a link to the user list shows an agent no users', async ({ server, openPhone }) => {
  const phone = await openPhone(server.jkt.agent, { path: '/users' });

  await expect(phone.getHeading('Only a supervisor can open this')).toBeVisible();
});
