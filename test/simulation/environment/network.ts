import { SERVER_TIME_HEADER } from '@courier/domain/sync/protocol';
import { decodeBatch, encodeBatch } from '@courier/domain/sync/record-columns';
import { LongPolls } from './long-polls';
import { MINUTE_MS, SECOND_MS } from './scheduler';

const REQUEST_FAULTS = [
  { name: 'request lost', weight: 2 },
  { name: 'request delayed', weight: 2 },
  { name: 'request repeated', weight: 3 },
  { name: 'reply lost', weight: 3 },
  { name: 'reply delayed', weight: 2 },
  { name: 'reply truncated', weight: 1 },
  { name: 'reply of a repeated request', weight: 2 },
  { name: 'proxy 502 before the server', weight: 1 },
  { name: 'proxy 504 after the server', weight: 1 },
  { name: 'captive portal page', weight: 1 },
  { name: 'database error', weight: 3 },
];
const REFRESH_REPLY_LOSS_PROBABILITY = 0.1;
const LONG_POLL_LOSS_PROBABILITY = 0.6;
/** On a fast network each action is pushed alone. On a slow one, actions share a batch. */
const FAST_NETWORK_PROBABILITY = 0.05;

/** A reply without `body` is not JSON: an HTML page, or a body that was cut off. */
function createFetchResponse({ status, headers = {}, body }) {
  return {
    status,
    headers: { get: (name) => headers[name] ?? null },
    json: async () => body ?? JSON.parse('<html>'),
  };
}

function isWrite({ path }) {
  return /^\/(sync\/push|photos|payouts)/.test(path);
}

/** PostgreSQL returns unsorted rows in an order that a seed does not determine. */
function withSortedRecords(reply) {
  if (reply.body.page) {
    const { body: page, records } = withSortedRecords({ body: reply.body.page });
    return { ...reply, body: { ...reply.body, page }, records };
  }
  const records = decodeBatch(reply.body.records ?? {});
  for (const list of Object.values(records))
    list.sort((left, right) => (left.id < right.id ? -1 : 1));
  const body = reply.body.records ? { ...reply.body, records: encodeBatch(records) } : reply.body;
  return { ...reply, body, records };
}

function formatReply({ status, body, records }) {
  const versions = Object.values(records).flatMap((list) =>
    list.map(({ id, revision }) => `${id}@${revision}`),
  );
  const otherFields = { ...(body.page ?? body), records: undefined };
  return `${status} ${JSON.stringify(otherFields)} ${versions.join(' ')}`;
}

/** Carries each request and reply as a task of the scheduler, and injects the transport faults. */
export class Network {
  /** The probability that a request on a working link meets a fault. */
  faultProbability = 0;
  /** Counts the requests that change records, when they are sent and again when they arrive. */
  writeCount = 0;

  /** `onExchange` sees every reply that the server produces, whether or not it reaches the phone. */
  constructor({ scheduler, random, trace, server }, onExchange) {
    Object.assign(this, { scheduler, random, trace, server, onExchange });
    this.requestFaults = random.varyWeights(REQUEST_FAULTS);
    this.maxLatencyMs = random.drawBoolean(FAST_NETWORK_PROBABILITY) ? 300 : 5 * SECOND_MS;
    this.longPolls = new LongPolls(scheduler, server);
  }

  /** Settles like `fetch`. It stays pending when `isAppRunning` has become false. */
  sendRequest(phone, path, { method, headers, body, signal }, isAppRunning) {
    return new Promise((resolve, reject) => {
      let isSettled = false;
      const isAwaited = () => !isSettled && isAppRunning();
      const settle = (reply) => {
        if (!isAwaited()) return;
        isSettled = true;
        if (reply) resolve(createFetchResponse(reply));
        else reject(new Error('Network request failed'));
      };
      signal.addEventListener('abort', () => settle(null));
      const request = { phone, path, method, headers, body, isAwaited, settle };
      if (phone.isConnected) this.routeRequest(request, this.drawFault(request));
      else this.sendReply(request, null);
    });
  }

  drawFault({ phone, path }) {
    const { random, faultProbability } = this;
    if (phone.persistentFault) return phone.persistentFault;
    if (faultProbability === 0) return null;
    if (path === '/auth/refresh' && random.drawBoolean(REFRESH_REPLY_LOSS_PROBABILITY))
      return 'refresh reply lost';
    if (path.startsWith('/sync/wait?') && random.drawBoolean(LONG_POLL_LOSS_PROBABILITY))
      return 'long poll never answered';
    return random.drawBoolean(faultProbability)
      ? random.drawWeightedItem(this.requestFaults).name
      : null;
  }

  routeRequest(request, fault) {
    if (fault) this.trace.addFault(fault, `${request.phone.name} ${request.path}`);
    const forwardReply = (reply) => this.sendReply(request, reply);
    const ignoreReply = () => undefined;
    switch (fault) {
      case 'long poll never answered':
        return;
      case 'request lost':
        return this.dropConnection(request);
      case 'request delayed':
        return this.deliverRequest(request, forwardReply, { delayMs: this.drawLongDelayMs() });
      case 'request repeated':
        this.deliverRequest(request, ignoreReply, { delayMs: this.drawLongDelayMs() });
        return this.deliverRequest(request, forwardReply);
      case 'reply lost':
      case 'refresh reply lost':
        return this.deliverRequest(request, () => this.dropConnection(request));
      case 'reply delayed':
        return this.deliverRequest(request, (reply) =>
          this.sendReply(request, reply, this.drawLongDelayMs()),
        );
      case 'reply truncated':
        return this.deliverRequest(request, (reply) => forwardReply({ ...reply, body: undefined }));
      case 'reply of a repeated request':
        return this.deliverRequest(request, () => this.deliverRequest(request, forwardReply));
      case 'proxy 502 before the server':
        return forwardReply({ status: 502 });
      case 'proxy 504 after the server':
        return this.deliverRequest(request, () => forwardReply({ status: 504 }));
      case 'captive portal page':
        return forwardReply({ status: this.random.drawItem([200, 302, 401, 403, 511]) });
      case 'database error':
        return this.deliverRequest(request, forwardReply, {
          failingQueryNumber: this.random.drawInteger(1, request.method === 'GET' ? 2 : 8),
        });
      default:
        return this.deliverRequest(request, forwardReply);
    }
  }

  drawLatencyMs() {
    return this.random.drawInteger(20, this.maxLatencyMs);
  }

  /** Half of the delays exceed the client's request timeout. */
  drawLongDelayMs() {
    const maxDelayMs = this.random.drawItem([25 * SECOND_MS, 10 * MINUTE_MS]);
    return this.random.drawInteger(2 * SECOND_MS, maxDelayMs);
  }

  /** The phone either sees a connection error or waits for its own timeout. */
  dropConnection(request) {
    if (this.random.drawBoolean(0.5)) this.sendReply(request, null);
  }

  sendReply(request, reply, delayMs = this.drawLatencyMs()) {
    this.scheduler.scheduleTask(delayMs, () => request.settle(reply));
  }

  deliverRequest(request, onReply, { delayMs = this.drawLatencyMs(), failingQueryNumber } = {}) {
    const callServer = async () => onReply(await this.callServer(request, failingQueryNumber));
    const onTimeout = () =>
      onReply({
        status: 200,
        headers: { [SERVER_TIME_HEADER]: this.scheduler.timeMs },
        body: { hasChanges: false },
      });
    if (isWrite(request)) this.writeCount++;
    this.scheduler.scheduleTask(delayMs, () => {
      if (isWrite(request)) this.writeCount++;
      return request.path.startsWith('/sync/wait?')
        ? this.longPolls.holdPoll(request, { onChange: callServer, onTimeout })
        : callServer();
    });
  }

  async callServer(request, failingQueryNumber) {
    const { phone, method, path, body } = request;
    const reply = withSortedRecords(await this.server.handleRequest(request, failingQueryNumber));
    const requestText = `${phone.name} ${method} ${path} ${typeof body === 'string' ? body : ''}`;
    this.trace.addEntry(`${requestText} -> ${formatReply(reply)}`);
    await this.onExchange(request, reply);
    if (isWrite(request)) await this.longPolls.releaseChangedPolls();
    return reply;
  }
}
