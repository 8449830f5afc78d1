// Runs Raygun's real JavaScript against a loopback listener.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { createCrashReporter } from '@courier/mobile/src/platform/crash-reporter';
import AsyncStorage from '@react-native-async-storage/async-storage';

const PERSONAL_TEXT =
  'Siti Rahayu, 081234567890, siti@example.com, DC:0D:30:A1:B2:C3\n    at Jl. Dago No:112:5';
const PERSONAL_PATTERN = /Siti|Rahayu|081234567890|example\.com|DC:0D|Dago|hardware-device-id/i;

let listener;

beforeEach(async () => {
  listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
});

afterEach(() => {
  listener.close();
});

function startApp(optionOverrides = {}) {
  // Raygun initializes once per module instance.
  let raygun;
  jest.isolateModules(() => {
    jest.doMock('react-native', () => ({
      NativeModules: { RaygunNativeBridge: { DEVICE_ID: 'hardware-device-id' } },
      Platform: { OS: process.env.EXPO_OS },
    }));
    raygun = jest.requireActual('raygun4reactnative').default;
  });
  const defaultErrorHandler = jest.fn();
  let globalHandler = defaultErrorHandler;
  globalThis.ErrorUtils = {
    getGlobalHandler: () => globalHandler,
    setGlobalHandler: (handler) => (globalHandler = handler),
  };
  let rejectionTracker;
  const reporter = createCrashReporter({
    raygun,
    storage: AsyncStorage,
    errorUtils: ErrorUtils,
    hermes: { enablePromiseRejectionTracker: (options) => (rejectionTracker = options) },
    createId: randomUUID,
    apiKey: 'test-key',
    appVersion: '1.2.3',
    endpointUrl: `http://127.0.0.1:${listener.address().port}/entries`,
    ...optionOverrides,
  });
  return { ...reporter, defaultErrorHandler, rejectionTracker };
}

async function receiveReport() {
  const [request, response] = await once(listener, 'request');
  const body = await text(request);
  response.writeHead(202, { connection: 'close' }).end();
  return { body, details: JSON.parse(body).Details };
}

test.each([
  ['message', new Error(PERSONAL_TEXT)],
  ['name', Object.assign(new Error('failed'), { name: PERSONAL_TEXT })],
  ['code', Object.assign(new Error('failed'), { code: '081234567890' })],
  ['cause', new Error('failed', { cause: new Error(PERSONAL_TEXT) })],
  ['own properties', Object.assign(new Error('failed'), { receipt: PERSONAL_TEXT })],
  ['thrown string', PERSONAL_TEXT],
])('personal data in the %s of an error is not sent', async (_part, error) => {
  startApp().reportError(error);

  const { body } = await receiveReport();

  expect(body).not.toMatch(PERSONAL_PATTERN);
});

test('a report has the role, the app version and an anonymous id', async () => {
  const app = startApp();
  app.setReportedRole('courier');

  app.reportError(new Error(PERSONAL_TEXT));

  expect((await receiveReport()).details).toMatchObject({
    Tags: ['role:courier', 'handled'],
    Version: '1.2.3',
    User: { identifier: expect.stringMatching(/^[\da-f-]{36}$/), isAnonymous: true },
  });
});

test('a report keeps the class, the code and the stack frames of the error', async () => {
  startApp().reportError(Object.assign(new TypeError(PERSONAL_TEXT), { code: 'ERR_PRINT_FAILED' }));

  const { details } = await receiveReport();

  expect(details.Error).toMatchObject({ ClassName: 'TypeError', Message: 'ERR_PRINT_FAILED' });
  expect(details.Error.StackTrace[0].FileName).toContain('crash-reporter.test.tsx');
});

test('the anonymous id is the same after a restart', async () => {
  startApp().reportError(new Error('first'));
  const firstReport = await receiveReport();

  startApp().reportError(new Error('second'));
  const secondReport = await receiveReport();

  expect(secondReport.details.User.identifier).toBe(firstReport.details.User.identifier);
});

test('a fatal error is reported without personal data', async () => {
  startApp();

  ErrorUtils.getGlobalHandler()(new Error(PERSONAL_TEXT), true);

  const { body, details } = await receiveReport();
  expect(details.Tags).toContain('fatal');
  expect(body).not.toMatch(PERSONAL_PATTERN);
});

test('an unhandled promise rejection is reported without personal data', async () => {
  startApp().rejectionTracker.onUnhandled(0, new Error(PERSONAL_TEXT));

  const { body, details } = await receiveReport();
  expect(details.Tags).toContain('unhandled');
  expect(body).not.toMatch(PERSONAL_PATTERN);
});

test('a fatal error reaches the default handler while its report is unanswered', async () => {
  const { defaultErrorHandler } = startApp();
  const error = new Error('fatal');
  const handled = new Promise((resolve) => defaultErrorHandler.mockImplementation(resolve));

  ErrorUtils.getGlobalHandler()(error, true);
  const [, response] = await once(listener, 'request');
  await handled;

  expect(defaultErrorHandler).toHaveBeenCalledWith(error, true);
  response.writeHead(202, { connection: 'close' }).end();
});

test('Raygun is not initialized without an API key', () => {
  const raygun = { init: jest.fn() };

  startApp({ raygun, apiKey: undefined });

  expect(raygun.init).not.toHaveBeenCalled();
});
