import { assignCities } from '@courier/server/coverage/assign-cities';
import { ALL_SUPERVISORS } from '../user-groups';

export const TARIFF_FIELDS = {
  destinationCity: 'Kota Medan',
  service: 'regular',
  pricePerKg: 12_000,
  minCharge: 15_000,
  etaDays: 3,
};

async function coverCity(factory, city) {
  await assignCities(factory.server.context, factory.origin.id, [city]);
  return { city };
}

export const BRANCH_CASES = {
  'tariff.set': {
    permitted: ALL_SUPERVISORS,
    prepareInput: (factory) => ({ tariffId: factory.createId(), fields: TARIFF_FIELDS }),
  },
  'tariff.retire': {
    permitted: ['origin.supervisor'],
    async prepareInput(factory) {
      const tariffId = factory.createId();
      const fields = { ...TARIFF_FIELDS, service: 'express' };
      await factory.submit(factory.origin.supervisor, ['tariff.set', { tariffId, fields }]);
      return { tariffId };
    },
  },
  'coverage.add': {
    permitted: ALL_SUPERVISORS,
    async prepareInput(factory) {
      const input = await coverCity(factory, 'Kota Ambon');
      await factory.submit(factory.origin.supervisor, ['coverage.remove', input]);
      return input;
    },
  },
  'coverage.remove': {
    permitted: ['origin.supervisor'],
    prepareInput: (factory) => coverCity(factory, 'Kota Batam'),
  },
  'user.setLanguage': {
    permitted: ['origin.supervisor'],
    prepareInput: (factory) => ({ userId: factory.origin.supervisor.id, language: 'en' }),
  },
};
