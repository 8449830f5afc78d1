import { SERVER_TIME_HEADER } from '@courier/domain/sync/protocol';

/** The delays before the second to fifth attempt of a command or an upload. */
export const RETRY_DELAYS_MS = [30_000, 120_000, 600_000, 600_000];

/** Makes `phone` hand each request for `faultPath` to `fault`, and returns the function that ends that. */
export function injectFault(phone, faultPath, fault) {
  const { interceptRequest } = phone;
  phone.interceptRequest = (path, sendRequest) =>
    path === faultPath ? fault(sendRequest) : interceptRequest(path, sendRequest);
  return () => (phone.interceptRequest = interceptRequest);
}

export async function loseReply(sendRequest) {
  await sendRequest();
  throw new Error('The reply was lost.');
}

export function replyWithStatus(status, code) {
  return () =>
    Response.json(
      { code, message: code },
      { status, headers: { [SERVER_TIME_HEADER]: String(Date.now()) } },
    );
}

export const replyWithServerError = replyWithStatus(500, 'server_error');

export function replyAsCaptivePortal() {
  return new Response('<html>Log in to Wi-Fi</html>');
}
