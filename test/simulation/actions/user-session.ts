import assert from 'node:assert/strict';
import { queryRecords } from '@courier/client/records/record-queries';
import { applyScan } from '@courier/client/scanning/apply-scan';

/** The commands that a phone leaves out of the outbox when they repeat what it already shows. */
const REPEATABLE_COMMANDS =
  /^(print\.|pickup\.(assign|edit)|manifest\.scanArrival|cash\.(recordCollection|countHandover))/;

/** What one signed-in user sees and can do during one action. */
export class UserSession {
  recordsByType = new Map();

  constructor(world, phone) {
    const { account } = phone;
    Object.assign(this, { world, phone, account, actor: account.actor, random: world.random });
  }

  get now() {
    return new Date(this.account.serverClock.getTime()).toISOString();
  }

  readQuery(query) {
    return this.account.database.read(query);
  }

  async listRecords(type, isIncluded = () => true) {
    if (!this.recordsByType.has(type))
      this.recordsByType.set(type, await this.readQuery(queryRecords(type, 'order by id')));
    return this.recordsByType.get(type).filter(isIncluded);
  }

  async drawCourier() {
    const isActiveCourier = ({ role, active }) => role === 'courier' && active;
    return this.random.drawItem(await this.listRecords('user', isActiveCourier)) ?? this.actor;
  }

  /** Returns text that identifies one write. */
  drawText() {
    return `Text ${this.random.drawBytes(6).toString('hex')}`;
  }

  /** Saves the commands of `build` as a screen does. The result is what the user is shown. */
  async submitCommands(build) {
    const { history, trace } = this.world;
    const firstIndex = history.commands.length;
    let requests = [];
    const result = await this.account.submit(
      async (scope) => (requests = [await build(scope)].flat()),
    );
    this.recordsByType.clear();
    if (!result.ok) {
      assert.notEqual(result.refusal.code, 'invalid_input', result.refusal.message);
      trace.addEntry(`${this.phone.name} refused locally: ${result.refusal.code}`);
      return result;
    }
    const listRequiredNames = (commands) =>
      commands.map(({ name }) => name).filter((name) => !REPEATABLE_COMMANDS.test(name));
    assert.deepEqual(
      listRequiredNames(history.commands.slice(firstIndex)),
      listRequiredNames(requests),
      `${this.phone.name} reported success without committing an outbox item for each command.`,
    );
    return result;
  }

  submitCommand(name, input) {
    return this.submitCommands(() => ({ name, input }));
  }

  submitStep(name, receipt, input = {}) {
    return this.submitCommands(({ createStep }) => ({
      name,
      input: { ...createStep(receipt), ...input },
    }));
  }

  async scanLabel(target, number, options = {}) {
    const pieces = this.random.drawItem([[], [1], [2], [1, 2, 3]]);
    const scan = { number, pieces, scannedAt: this.now, ...options };
    const outcome = await applyScan(this.account, target, scan);
    this.recordsByType.clear();
    this.world.trace.addEntry(`${this.phone.name} scanned ${number}: ${outcome.kind}`);
    return outcome;
  }
}
