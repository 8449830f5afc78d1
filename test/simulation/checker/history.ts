function listRecordIds({ receiptId, manifestId, pickupId, handoverId, parcels = [] }) {
  const ids = [receiptId, manifestId, pickupId, handoverId];
  return [...ids, ...parcels.map((parcel) => parcel.receiptId)].filter(Boolean);
}

/** What the users did and what the server answered, recorded outside the product. */
export class History {
  /** Every command that a phone saved, in order. */
  commands = [];
  commandsById = new Map();
  /** The commands that the server reported as applied, in that order. */
  appliedCommands = new Set();
  unsentCommands = new Set();
  /** The commands that changed a record between the backup and the restore. */
  commandsLostInRestore = [];
  /** The commands that a phone sent as made before the restore. */
  resentCommands = new Set();
  /** Each delivery outcome as its user saw it, with the bytes of its photos. */
  outcomes = [];
  /** The users whose sessions the server had a reason to end. */
  revokedUserIds = new Set();
  userIdsByToken = new Map();

  constructor(trace) {
    this.trace = trace;
  }

  recordCommand({ id, name, input }, phone, user) {
    // A retry inserts the same command again.
    if (this.commandsById.has(id)) return;
    const command = {
      id,
      name,
      input,
      user,
      phoneName: phone.name,
      roleOnPhone: phone.account?.actor.role,
      recordIds: listRecordIds(input),
      refusalCodes: new Set(),
      label: `${name} ${id} by ${user.authSubject} on ${phone.name}`,
    };
    const isConcurrent = command.recordIds
      .flatMap((recordId) => this.listUnsentCommands(recordId))
      .some(({ phoneName }) => phoneName !== phone.name);
    if (isConcurrent) this.trace.addFault('two phones on one record');
    this.trace.addCountedEntry('commands', name, `${command.label} ${JSON.stringify(input)}`);
    this.commands.push(command);
    this.commandsById.set(id, command);
    this.unsentCommands.add(command);
  }

  listUnsentCommands(recordId) {
    return [...this.unsentCommands].filter(({ recordIds }) => recordIds.includes(recordId));
  }

  /** Lists the applied commands named `name` whose input has all of `inputFields`. */
  listAppliedCommands(name, inputFields = {}) {
    return [...this.appliedCommands].filter(
      (command) =>
        command.name === name &&
        Object.entries(inputFields).every(([field, value]) => command.input[field] === value),
    );
  }

  recordResolution({ id, state }, action) {
    const command = this.commandsById.get(id);
    if (action !== 'retry') command.isWithdrawn = true;
    this.trace.addCountedEntry('resolutions', `${action} ${state} item`, command.label);
  }
}
