import { createUser } from '@courier/server/users/create-user';
import { moveUser, updateUser } from '@courier/server/users/update-user';
import { expect } from 'vitest';
import { createReceipt } from '../support/parcel-actions';
import { test as serverTest } from '../support/server-fixtures';
import { createUserFields, PASSWORD } from '../support/test-company';

const NEW_PASSWORD = 'kata-sandi-baru';

const test = serverTest
  .extend('user', ({ server }) => createUser(server.context, server.jkt.id, createUserFields()))
  .extend('sendAsSupervisor', ({ server }) => server.createRequester(server.jkt.supervisor));

const getAccessStatus = async (sendRequest) => (await sendRequest('GET', '/sync/pull')).status;

test("an added user signs in to the supervisor's branch", async ({ server, sendAsSupervisor }) => {
  const fields = { ...createUserFields('courier'), phone: '+62 812-0000-0009' };
  const { body: user } = await sendAsSupervisor('POST', '/users', fields);

  expect((await server.signIn(user.authSubject)).body.profile).toMatchObject({
    role: 'courier',
    phone: '081200000009',
    branch: { code: 'JKT' },
  });
});

test('an edit changes only the fields that it names', async ({ user, sendAsSupervisor }) => {
  const { body } = await sendAsSupervisor('PATCH', `/users/${user.id}`, { role: 'courier' });

  expect(body).toEqual({ ...user, role: 'courier', revision: 2 });
});

test('an edit cannot move a user to another branch', async ({ server, user, sendAsSupervisor }) => {
  await sendAsSupervisor('PATCH', `/users/${user.id}`, { branchId: server.bdo.id });

  expect((await server.findRecord('user', user.id)).branchId).toBe(server.jkt.id);
});

test("an edit cannot take another user's email", async ({ user, sendAsSupervisor }) => {
  const changes = { email: 'Agent.BDO@example.com' };

  expect((await sendAsSupervisor('PATCH', `/users/${user.id}`, changes)).body.code).toBe(
    'email_taken',
  );
});

test("deactivation ends the user's sessions at once", async ({
  server,
  user,
  sendAsSupervisor,
}) => {
  const sendRequest = await server.createRequester(user);

  await sendAsSupervisor('PATCH', `/users/${user.id}`, { active: false });

  expect(await getAccessStatus(sendRequest)).toBe(403);
});

test('reactivation does not restore an ended session', async ({ server, user }) => {
  const sendRequest = await server.createRequester(user);

  await updateUser(server.context, user, { active: false });
  await updateUser(server.context, user, { active: true });

  expect(await getAccessStatus(sendRequest)).toBe(401);
});

test("a deactivated user's unsent receipt syncs after reactivation", async ({
  server,
  user,
  openPhone,
}) => {
  const phone = await openPhone(user);
  phone.goOffline();
  const receipt = await createReceipt(phone);
  await updateUser(server.context, user, { active: false });
  await phone.goOnline();
  expect(await server.findRecord('receipt', receipt.id)).toBeUndefined();

  await updateUser(server.context, user, { active: true });
  await phone.signIn(user);

  expect(await server.findRecord('receipt', receipt.id)).toMatchObject({ createdBy: user.id });
});

test('a supervisor sees when a user last synced', async ({ user, sendAsSupervisor, openPhone }) => {
  const getSyncTime = async () =>
    (await sendAsSupervisor('GET', `/users/${user.id}`)).body.lastSyncedAt;
  expect(await getSyncTime()).toBeNull();
  const startTime = Date.now();

  await openPhone(user);

  expect(Date.parse(await getSyncTime())).toBeGreaterThanOrEqual(startTime);
});

test.for([{ active: false }, { role: 'agent' }])(
  "the change %o is refused for a branch's last supervisor",
  async (changes, { server, sendAsSupervisor }) => {
    const path = `/users/${server.jkt.supervisor.id}`;

    expect((await sendAsSupervisor('PATCH', path, changes)).body.code).toBe('last_supervisor');
  },
);

test("a branch's last supervisor cannot be moved", async ({ server }) => {
  await expect(moveUser(server.context, server.jkt.supervisor, server.bdo.id)).rejects.toThrow(
    'last active supervisor',
  );
});

test('concurrent demotions of all supervisors leave one', async ({ server }) => {
  const { context, sub } = server;
  const addSupervisor = () => createUser(context, sub.id, createUserFields('supervisor'));
  const supervisors = [sub.supervisor, ...(await Promise.all([1, 2, 3].map(addSupervisor)))];

  const results = await Promise.allSettled(
    supervisors.map((supervisor) => updateUser(context, supervisor, { role: 'agent' })),
  );

  expect(results.flatMap(({ reason }) => reason?.refusal.code ?? [])).toEqual(['last_supervisor']);
});

test('a reset replaces the password', async ({ server, user, sendAsSupervisor }) => {
  await sendAsSupervisor('POST', `/users/${user.id}/password`, { password: NEW_PASSWORD });

  expect((await server.signIn(user.authSubject)).status).toBe(401);
  expect((await server.signIn(user.authSubject, NEW_PASSWORD)).status).toBe(200);
});

test("a reset ends the user's sessions at once", async ({ server, user, sendAsSupervisor }) => {
  const sendRequest = await server.createRequester(user);

  await sendAsSupervisor('POST', `/users/${user.id}/password`, { password: NEW_PASSWORD });

  expect(await getAccessStatus(sendRequest)).toBe(401);
});

test('a reset unlocks a user who made too many attempts', async ({
  server,
  user,
  sendAsSupervisor,
}) => {
  for (let attempt = 0; attempt < 10; attempt++) await server.signIn(user.authSubject, 'forgotten');
  expect((await server.signIn(user.authSubject)).status).toBe(429);

  await sendAsSupervisor('POST', `/users/${user.id}/password`, { password: NEW_PASSWORD });

  expect((await server.signIn(user.authSubject, NEW_PASSWORD)).status).toBe(200);
});

test('a supervisor cannot reset their own password', async ({ server, sendAsSupervisor }) => {
  const path = `/users/${server.jkt.supervisor.id}/password`;

  expect((await sendAsSupervisor('POST', path, { password: NEW_PASSWORD })).status).toBe(403);
});

test('a password change ends every session but the current one', async ({ server, user }) => {
  const sendRequest = await server.createRequester(user);
  const sendFromOtherPhone = await server.createRequester(user);

  await sendRequest('POST', '/auth/password', {
    currentPassword: PASSWORD,
    newPassword: NEW_PASSWORD,
  });

  expect(await getAccessStatus(sendRequest)).toBe(200);
  expect(await getAccessStatus(sendFromOtherPhone)).toBe(401);
});

test('a password change needs the current password', async ({ server, user }) => {
  const sendRequest = await server.createRequester(user);

  const { body } = await sendRequest('POST', '/auth/password', {
    currentPassword: 'forgotten',
    newPassword: NEW_PASSWORD,
  });

  expect(body.fieldErrors).toEqual({ currentPassword: 'password_wrong' });
});

const USER_ROUTES = [
  ['GET', '', undefined],
  ['PATCH', '', { active: false }],
  ['POST', '/password', { password: NEW_PASSWORD }],
];

test.for(USER_ROUTES)(
  'an agent may not %s /users/:id%s',
  async ([method, suffix, body], { server }) => {
    const sendRequest = await server.createRequester(server.jkt.agent);

    expect(
      (await sendRequest(method, `/users/${server.jkt.courier.id}${suffix}`, body)).status,
    ).toBe(403);
  },
);

test.for(USER_ROUTES)(
  "%s /users/:id%s does not find another branch's user",
  async ([method, suffix, body], { server, sendAsSupervisor }) => {
    const path = `/users/${server.bdo.agent.id}${suffix}`;

    expect((await sendAsSupervisor(method, path, body)).status).toBe(404);
  },
);
