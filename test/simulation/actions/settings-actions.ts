import { CITIES, UNCOVERED_CITY } from './receipt-form';
import { SUPERVISORS } from './roles';

async function setTariff(session) {
  const { random, world, phone } = session;
  const fields = {
    destinationCity: random.drawItem(CITIES),
    service: random.drawItem(['regular', 'express']),
    pricePerKg: random.drawInteger(5000, 20_000),
    minCharge: random.drawInteger(0, 25_000),
    etaDays: random.drawInteger(1, 5),
  };
  const result = await session.submitCommand('tariff.set', { tariffId: random.drawId(), fields });
  if (result.ok) world.trace.addFault('tariff changed', phone.name);
}

function setLanguage(session) {
  const language = session.random.drawItem(['id', 'en']);
  return session.submitCommand('user.setLanguage', { userId: session.actor.id, language });
}

async function changeCoverage(session, name, city) {
  // A receipt that had no branch can come back after its city's coverage, and then differs in detail.
  if (session.world.restoreMode === 'idle') return;
  await session.submitCommand(name, { city });
}

export const SETTINGS_ACTIONS = [
  { weight: 1.5, roles: SUPERVISORS, perform: setTariff },
  {
    weight: 0.4,
    roles: SUPERVISORS,
    listTargets: (session) => session.listRecords('tariff', ({ retiredAt }) => !retiredAt),
    perform: (session, { id }) => session.submitCommand('tariff.retire', { tariffId: id }),
  },
  {
    weight: 0.6,
    roles: SUPERVISORS,
    perform: (session) => changeCoverage(session, 'coverage.add', UNCOVERED_CITY),
  },
  {
    weight: 1,
    roles: SUPERVISORS,
    listTargets: (session) =>
      session.listRecords(
        'coverage',
        ({ id, branchId }) => id === UNCOVERED_CITY && branchId === session.actor.branchId,
      ),
    perform: (session, { id }) => changeCoverage(session, 'coverage.remove', id),
  },
  { weight: 0.1, perform: setLanguage },
];
