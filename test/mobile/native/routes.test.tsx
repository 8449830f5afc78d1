// Renders the native component tree of every route, on the production services and the real server.
import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { join } from 'node:path';
import { createDeviceServices } from '@courier/mobile/src/platform/device-services';
import { Root } from '@courier/mobile/src/root';
import { routeFiles } from '@courier/mobile/src/routes';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { router } from 'expo-router';
import { Linking } from 'react-native';

const WAIT_OPTIONS = { timeout: 30_000 };
const PRESS_EVENT = { nativeEvent: {} };

const ROUTE_PATTERNS = routeFiles
  .keys()
  .filter((key) => !/\/[_+]/.test(key))
  .map((key) => key.replace(/^\.|\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/');

let serverProcess;
let credentials;
let records;
let services;

beforeAll(async () => {
  // The real client updates the screens at times that no act() scope can enclose.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  serverProcess = fork(join(__dirname, 'server-process.ts'), { execArgv: ['--import', 'tsx'] });
  const [server] = await once(serverProcess, 'message');
  ({ credentials, records } = server);
  process.env.EXPO_PUBLIC_API_URL = server.url;
  delete process.env.EXPO_PUBLIC_RAYGUN_API_KEY;
  services = createDeviceServices();
  const client = await services.loadClient();
  await client.signIn(credentials);
  await client.account.sync();
});

afterAll(async () => {
  await (await services.loadClient()).close();
});

afterAll(async () => {
  serverProcess.disconnect();
  await once(serverProcess, 'exit');
});

/** Fills in a route's parameters. A route without an entry here gets the id of no record. */
function buildPath(pattern) {
  const { receipt, manifest, pickup, outForDelivery, user } = records;
  const ids = { receipts: receipt.id, manifests: manifest.id, pickups: pickup.id, users: user.id };
  const queries = { '/delivery/outcome': `?receiptIds=${outForDelivery.id}&kind=delivered` };
  const id = ids[pattern.split('/')[1]] ?? randomUUID();
  return pattern.replace(/\[\w+\]/g, id) + (queries[pattern] ?? '');
}

/** Sets the link that starts the app, for Android and for iOS. */
function setLaunchUrl(url) {
  Linking.getInitialURL.mockResolvedValue(url);
  getLinkingURL.mockReturnValue(url);
}

afterEach(() => setLaunchUrl(null));

async function openRoute(path) {
  const reportError = jest.fn();
  render(<Root services={{ ...services, reportError }} />);
  await screen.findByRole('tab', { name: 'Today' }, WAIT_OPTIONS);
  await act(async () => router.navigate(path));
  await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull(), WAIT_OPTIONS);
  return { reportError };
}

test.each(ROUTE_PATTERNS)('%s renders without an error', async (pattern) => {
  const { reportError } = await openRoute(buildPath(pattern));

  expect(reportError).not.toHaveBeenCalled();
  expect(screen.queryByText('This page does not exist')).toBeNull();
  expect(screen.getAllByRole('heading')).not.toHaveLength(0);
});

test('the receipt list renders its rows', async () => {
  await openRoute('/receipts');

  expect(await screen.findByText(records.receipt.number, {}, WAIT_OPTIONS)).toBeOnTheScreen();
});

test('an unknown link that starts the app leads to Today', async () => {
  setLaunchUrl('courierops://no-such-route');
  render(<Root services={services} />);
  expect(await screen.findByText('This page does not exist', {}, WAIT_OPTIONS)).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Go to Today' }), PRESS_EVENT);

  expect(await screen.findByRole('tab', { name: 'Today' }, WAIT_OPTIONS)).toBeSelected();
});

test('a failing screen is reported, and the app reopens on Today', async () => {
  const { reportError } = await openRoute('/');
  const { database } = (await services.loadClient()).account;
  const error = new Error('disk I/O error');
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  jest
    .spyOn(database, 'watch')
    .mockImplementationOnce((_query, _onResult, onError) => onError(error));

  await act(async () => router.navigate('/more'));
  fireEvent.press(screen.getByRole('button', { name: 'Reopen the app' }), PRESS_EVENT);

  expect(reportError).toHaveBeenCalledWith(error);
  expect(await screen.findByRole('tab', { name: 'Today' }, WAIT_OPTIONS)).toBeSelected();
  consoleError.mockRestore();
});

test('the sign-in form opens the tabs', async () => {
  await (await services.loadClient()).signOut();
  render(<Root services={services} />);

  fireEvent.changeText(await screen.findByLabelText('Email', {}, WAIT_OPTIONS), credentials.email);
  fireEvent.changeText(screen.getByLabelText('Password'), credentials.password);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }), PRESS_EVENT);

  expect(await screen.findByRole('tab', { name: 'Today' }, WAIT_OPTIONS)).toBeSelected();
});
