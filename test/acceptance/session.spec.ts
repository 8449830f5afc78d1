import { revokeUserSessions } from '@courier/server/auth/sessions';
import { updateUser } from '@courier/server/users/update-user';
import { PASSWORD } from '../support/test-company';
import { expect, test } from './fixtures';
import { submitCredentials } from './user-actions';

async function createUnsentChange(phone) {
  await phone.goOffline();
  await phone.openTab('More');
  await phone.getRow('Language').click();
  await phone.getOption('English').click();
  await expect(phone.getButton('Offline · 1 pending')).toBeVisible();
}

async function expectChangeOnServer(server) {
  await expect
    .poll(() => server.findRecord('user', server.jkt.agent.id))
    .toMatchObject({ language: 'en' });
}

test('signing out with everything synced asks nothing', async ({ server, openPhone }) => {
  const phone = await openPhone(server.jkt.agent, { path: '/more' });

  await phone.getButton('Sign out').click();

  await expect(phone.getField('Email')).toBeVisible();
});

test("the next user starts on Today, not on the previous user's screen", async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(server.jkt.agent, { path: '/more' });
  await phone.getButton('Sign out').click();

  await phone.signIn(server.jkt.courier);

  await expect(phone.page.getByRole('tab', { selected: true })).toHaveAccessibleName('Today');
});

test('signing out with unsent work warns, and sends it at the next sign-in', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(server.jkt.agent);
  await createUnsentChange(phone);

  await phone.getButton('Sign out').click();
  await expect(phone.getText(/^1 change has not been sent/)).toBeVisible();
  await phone.getDialogButton('Sign out').click();
  await expect(
    phone.getText('1 unsent change is waiting on this phone until Ani Jakarta signs in.'),
  ).toBeVisible();

  await phone.goOnline();
  await phone.signIn(server.jkt.agent);
  await expectChangeOnServer(server);
});

test('an ended session prompts for the password, then sends the unsent work', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(server.jkt.agent);
  await createUnsentChange(phone);
  await revokeUserSessions(server.context.database, server.jkt.agent.id);
  await phone.goOnline();
  await expect(phone.getText('Your session has ended. Sign in again.')).toBeVisible();

  await phone.getButton('Sign in').click();
  await phone.getField('Password').fill(PASSWORD);
  await phone.getButton('Sign in').click();

  await expect(phone.getButton(/^0 pending/)).toBeVisible();
  await expectChangeOnServer(server);
});

test('a deactivated user is signed out, and their unsent work syncs after reactivation', async ({
  server,
  openPhone,
}) => {
  const { agent } = server.jkt;
  const phone = await openPhone(agent);
  await createUnsentChange(phone);
  await updateUser(server.context, agent, { active: false });
  await phone.goOnline();
  await expect(phone.getText(/^1 unsent change is waiting on this phone/)).toBeVisible();
  await expect(phone.getText('This account is deactivated. Ask your supervisor.')).toBeVisible();

  await updateUser(server.context, agent, { active: true });
  await phone.signIn(agent);

  await expectChangeOnServer(server);
});

test('an interrupted first sync can be retried', async ({ openPhone }) => {
  const phone = await openPhone(null);
  await phone.page.route('**/sync/**', (route) => route.abort());
  await submitCredentials(phone, 'agent.jkt@example.com');
  await expect(phone.getHeading('The first sync did not finish')).toBeVisible();

  await phone.page.unrouteAll();
  await phone.getButton('Try again').click();

  await expect(phone.page.getByRole('tablist')).toBeVisible();
});

test('a list does not claim to be empty before its records have loaded', async ({ openPhone }) => {
  const phone = await openPhone(null);
  const heldRoute = new Promise((resolve) => {
    void phone.page.route('**/sync/backfill*', resolve, { times: 1 });
  });
  await submitCredentials(phone, 'agent.jkt@example.com');
  await phone.openTab('Pickups');
  // The spinner appears only after the list's query has had time to finish.
  await expect(phone.page.getByRole('progressbar').locator('svg')).toBeVisible();

  await (await heldRoute).continue();

  await expect(phone.getHeading('No active pickups')).toBeVisible();
});

test('Sync now confirms a complete sync', async ({ server, openPhone }) => {
  const phone = await openPhone(server.jkt.agent, { path: '/more' });

  await phone.getRow('Sync now').click();

  await expect(phone.getText('Everything is synced')).toBeVisible();
});

test('Sync now without a network says that the work is saved', async ({ server, openPhone }) => {
  const phone = await openPhone(server.jkt.agent);
  await createUnsentChange(phone);

  await phone.getRow('Sync now').click();

  await expect(phone.getText(/^No connection. Your work is saved/)).toBeVisible();
});
