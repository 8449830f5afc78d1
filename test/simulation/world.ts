import assert from 'node:assert/strict';
import { ACTIONS } from './actions/perform-action';
import { checkExchange } from './checker/check-exchange';
import { History } from './checker/history';
import { Model } from './checker/model';
import { Wallets } from './checker/wallets';
import { FAULTS } from './environment/faults';
import { Network } from './environment/network';
import { Random } from './environment/random';
import { Scheduler } from './environment/scheduler';
import { SimulatedPhone } from './environment/simulated-phone';
import { START_TIME_MS } from './environment/simulated-server';
import { Trace } from './environment/trace';

/** All the state of one seed. */
export class World {
  scheduler = new Scheduler(START_TIME_MS);
  model = new Model();
  wallets = new Wallets();
  /** Every receipt as it was when its label was printed. */
  labels = [];
  /** The server's current record of each user whom a fault has deactivated or given another role. */
  changedUsers = new Map();
  clientErrors = [];
  skippedDayCount = 0;

  constructor(server, seed, { restoreMode, printLine }) {
    this.server = server;
    this.restoreMode = restoreMode;
    this.random = new Random(seed);
    this.trace = new Trace(this.scheduler, printLine);
    this.history = new History(this.trace);
    this.network = new Network(this, (request, reply) => this.checkReply(request, reply));
    this.actions = this.random.varyWeights(ACTIONS);
    this.faults = this.random.varyWeights(FAULTS);
    this.phones = server.branches.flatMap((branch) =>
      branch.phoneOwners.map(
        (user, index) => new SimulatedPhone(this, `${branch.code}-${index + 1}`, branch, user),
      ),
    );
  }

  getCurrentUser = (userId) => {
    const user = this.server.branches.flatMap(({ users }) => users).find(({ id }) => id === userId);
    return this.changedUsers.get(user) ?? user;
  };

  checkNoErrors() {
    const errors = [...this.server.loggedErrors, ...this.clientErrors];
    assert(errors.length === 0, `The product reported an error: ${errors[0]}`);
  }

  checkReply(request, reply) {
    const { history, model, trace, getCurrentUser } = this;
    const { selectRows } = this.server;
    const { timeMs } = this.scheduler;
    this.checkNoErrors();
    return checkExchange(
      { history, model, trace, getCurrentUser, selectRows, timeMs },
      request,
      reply,
    );
  }

  closeDatabases() {
    for (const phone of this.phones) {
      for (const { sqlite } of phone.databases.values()) sqlite.close();
    }
  }
}
