import { getConnectionConfig } from '@courier/server/database/database';
import { migrateDatabase } from '@courier/server/database/migrate';
import { buildServer } from '@courier/server/http/build-server';
import { createServerContext } from '@courier/server/server-context';
import pg from 'pg';
import { backUpTables, restoreTables } from '../../support/table-backup';
import { createTestDatabase } from '../../support/test-database';
import { createBranches } from './company';
import { Random } from './random';
import { Scheduler } from './scheduler';

export const START_TIME_MS = Date.parse('2027-03-01T01:00:00Z');

/** The rate limiter counts in real time, in which a simulated week takes seconds. */
const RATE_LIMITS = { requests: Number.MAX_SAFE_INTEGER, signIns: Number.MAX_SAFE_INTEGER };

class InjectedQueryError extends Error {
  name = 'InjectedQueryError';
}

/** The real server on a throw-away database, without a socket. It serves one seed at a time. */
export class SimulatedServer {
  scheduler = new Scheduler(START_TIME_MS);
  random = new Random('company');
  images = new Map();
  loggedErrors = [];
  queriesUntilFailure = Infinity;

  async start() {
    this.testDatabase = await createTestDatabase();
    const { name, url } = this.testDatabase;
    this.connection = new pg.Client({ ...getConnectionConfig(url), lock_timeout: 0 });
    await this.connection.connect();
    await this.connection.query(`alter database ${name} set synchronous_commit = off`);
    await this.connection.query('set synchronous_commit = off');

    this.context = this.createContext(url);
    await migrateDatabase(this.context.database);
    this.branches = await createBranches(this.context);
    this.initialBackup = await this.createBackup();
    const logger = { level: 'error', stream: { write: (line) => this.recordLogLine(line) } };
    this.api = await buildServer(this.context, { logger, rateLimits: RATE_LIMITS });
    await this.api.ready();
  }

  createContext(databaseUrl) {
    const photoStore = {
      write: async (imageHash, jpeg) => void this.images.set(imageHash, jpeg),
      read: async (imageHash) => this.images.get(imageHash),
    };
    const context = createServerContext(databaseUrl, photoStore, 2);
    return {
      ...context,
      database: context.database.withPlugin({
        transformQuery: ({ node }) => node,
        transformResult: async ({ result }) => {
          if (--this.queriesUntilFailure === 0) throw new InjectedQueryError();
          return result;
        },
      }),
      getTime: () => this.scheduler.timeMs,
      createId: () => this.random.drawId(),
      createSecret: () => this.random.drawBytes(24).toString('base64url'),
    };
  }

  recordLogLine(line) {
    if (JSON.parse(line).err?.type !== 'InjectedQueryError') this.loggedErrors.push(line);
  }

  async startSeed(scheduler, random) {
    Object.assign(this, { scheduler, random, loggedErrors: [] });
    await this.restoreBackup(this.initialBackup);
  }

  /** `failingQueryNumber` is the 1-based number of the request's database query that throws. */
  async handleRequest({ method, path, headers, body }, failingQueryNumber = Infinity) {
    this.queriesUntilFailure = failingQueryNumber;
    const response = await this.api.inject({ method, url: path, headers, body });
    this.queriesUntilFailure = Infinity;
    return { status: response.statusCode, headers: response.headers, body: response.json() };
  }

  selectRows = async (text, values = []) => (await this.connection.query(text, values)).rows;

  async createBackup() {
    return { tables: await backUpTables(this.selectRows), images: new Map(this.images) };
  }

  async restoreBackup({ tables, images }) {
    await restoreTables(this.selectRows, tables);
    this.images = new Map(images);
  }

  async stop() {
    await this.api.close();
    await this.context.database.destroy();
    await this.connection.end();
    await this.testDatabase.drop();
  }
}
