import { expect, test } from './fixtures';
import { submitCredentials } from './user-actions';

test('signing in opens the five tabs and shows the profile', async ({ openPhone }) => {
  const phone = await openPhone(null);

  await submitCredentials(phone, ' Agent.JKT@example.com ');

  await expect(phone.page.getByRole('tab')).toContainText([
    'Today',
    'Receipts',
    'Pickups',
    'Manifests',
    'More',
  ]);
  await phone.openTab('More');
  await expect(phone.getText('Ani Jakarta')).toBeVisible();
  await expect(phone.getText('Agent · Jakarta (JKT)')).toBeVisible();
});

test('a wrong password shows an error and keeps the email', async ({ openPhone }) => {
  const phone = await openPhone(null);

  await submitCredentials(phone, 'agent.jkt@example.com', 'not-the-password');

  await expect(phone.getText('Wrong email or password')).toBeVisible();
  await expect(phone.getField('Email')).toHaveValue('agent.jkt@example.com');
});

test('an invalid form shows each error and focuses the first invalid field', async ({
  openPhone,
}) => {
  const phone = await openPhone(null);

  await submitCredentials(phone, 'agent.jkt', '');

  await expect(phone.page.getByRole('alert')).toHaveText([
    'Enter a full email address',
    'Required',
  ]);
  await expect(phone.getField('Email')).toBeFocused();
});

test('the action key moves to the next field', async ({ openPhone }) => {
  const phone = await openPhone(null);

  await phone.getField('Email').press('Enter');

  await expect(phone.getField('Password')).toBeFocused();
});

test('signing in without a network says that sign-in is unreachable', async ({ openPhone }) => {
  const phone = await openPhone(null);
  await phone.goOffline();

  await submitCredentials(phone, 'agent.jkt@example.com');

  await expect(phone.getText('Cannot reach sign-in, try again')).toBeVisible();
});

test('an account without a branch can only sign out', async ({ openPhone }) => {
  const phone = await openPhone(null);

  await submitCredentials(phone, 'nobranch@example.com');

  await expect(phone.getHeading('Account not assigned to a branch')).toBeVisible();
  await expect(phone.page.getByRole('button')).toHaveCount(1);
  await phone.getButton('Sign out').click();
  await expect(phone.getButton('Sign in')).toBeVisible();
});
