import { once } from 'node:events';
import { get } from 'node:http';
import { buildServer } from '@courier/server/http/build-server';
import { sql } from 'kysely';
import { expect, onTestFinished } from 'vitest';
import { test } from '../support/server-fixtures';

/** Sends a request full of personal data to `handler` and returns the parsed log lines. */
async function captureLog(server, handler) {
  const lines = [];
  const stream = { write: (line) => lines.push(JSON.parse(line)) };
  const api = await buildServer(server.context, { logger: { level: 'debug', stream } });
  onTestFinished(() => api.close());
  api.post('/probe/:name', handler);
  await api.inject({
    method: 'POST',
    url: '/probe/Siti?key=Siti',
    headers: { authorization: 'Bearer Siti' },
    body: { recipientName: 'Siti' },
  });
  return lines;
}

test('a request is logged as one line with its route pattern', async ({ server }) => {
  expect(await captureLog(server, () => ({}))).toEqual([
    {
      level: 'info',
      msg: 'Request completed',
      method: 'POST',
      route: '/probe/:name',
      statusCode: 200,
      reqId: 'req-1',
      durationMs: expect.any(Number),
      time: expect.any(Number),
      pid: process.pid,
      hostname: expect.any(String),
    },
  ]);
});

test.for([
  [
    'detail',
    sql`insert into coverage values ('Siti', 1), ('Siti', 1)`,
    { code: '23505', constraint: 'coverage_pkey' },
  ],
  ['message', sql`select 'Siti'::uuid`, { code: '22P02' }],
])(
  'a PostgreSQL error is logged without the value in its %s',
  async ([, statement, expectedFields], { server }) => {
    const lines = await captureLog(server, () => statement.execute(server.context.database));
    expect(lines[0].err).toMatchObject(expectedFields);
    expect(JSON.stringify(lines)).not.toContain('Siti');
  },
);

test('an error is logged with its stack frames and without the input that it quotes', async ({
  server,
}) => {
  const lines = await captureLog(server, () => JSON.parse('x\n    at Siti'));
  expect(lines[0].err).toMatchObject({
    type: 'SyntaxError',
    stack: expect.stringContaining('logging.test.ts'),
  });
  expect(JSON.stringify(lines)).not.toContain('Siti');
});

test("Fastify's warning about a second reply omits the URL", async ({ server }) => {
  const lines = await captureLog(server, (_request, reply) => void reply.send({}).send({}));
  expect(lines.map(({ msg }) => msg)).toContain('Reply was already sent');
  expect(JSON.stringify(lines)).not.toContain('Siti');
});

test('a client that disconnects before its compressed reply is not logged as an error', async ({
  server,
}) => {
  const lines = [];
  const stream = { write: (line) => lines.push(JSON.parse(line)) };
  const api = await buildServer(server.context, { logger: { level: 'info', stream } });
  onTestFinished(() => api.close());
  const controller = new AbortController();
  api.get('/probe', async (request, reply) => {
    // Fastify handles the disconnection by itself only while the request is unread.
    await once(request.raw.resume(), 'end');
    controller.abort();
    await once(reply.raw, 'close');
    // Only a reply above 32 KB is compressed as a stream.
    return { text: 'a'.repeat(100_000) };
  });
  const url = await api.listen({ host: '127.0.0.1', port: 0 });

  const headers = { 'accept-encoding': 'gzip' };
  await once(get(`${url}/probe`, { headers, signal: controller.signal }), 'error');

  await expect
    .poll(() => lines.filter(({ reqId }) => reqId))
    .toMatchObject([{ level: 'info', msg: 'Client disconnected' }]);
});
