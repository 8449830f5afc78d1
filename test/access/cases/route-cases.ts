import { createSession } from '@courier/server/auth/sessions';
import { createUser } from '@courier/server/users/create-user';
import { createCommand } from '../../support/api-requests';
import { createJpeg } from '../../support/delivery-actions';
import { DELIVERY_PROOF } from '../../support/parcel-actions';
import { createUserFields, PASSWORD } from '../../support/test-company';
import {
  ALL_STAFF,
  ALL_SUPERVISORS,
  DESTINATION_AGENTS_AND_COURIER,
  EVERYONE,
  ORIGIN_AGENTS,
  ORIGIN_AGENTS_AND_COURIER,
  ORIGIN_STAFF,
  ROUTE_STAFF,
} from '../user-groups';
import { TARIFF_FIELDS } from './branch-cases';
import { CASH_CASES } from './cash-cases';

async function createUserParams(factory) {
  const { id } = await createUser(
    factory.server.context,
    factory.origin.id,
    createUserFields('supervisor'),
  );
  return { id };
}

async function prepareTokenRequest({ server, origin }) {
  const { refreshToken } = await createSession(server.context, origin.agent);
  return { body: { refreshToken } };
}

const PUBLIC_REQUESTS = {
  'GET /health': () => ({}),
  'GET /openapi.json': () => ({}),
  'POST /auth/login': ({ origin }) => ({
    body: { email: origin.agent.authSubject, password: PASSWORD },
  }),
  'POST /auth/refresh': prepareTokenRequest,
  'POST /auth/logout': prepareTokenRequest,
  'GET /track': () => ({ query: { number: 'WBJKT000001237', lang: 'en' } }),
  'GET /track/:number': async (factory) => {
    const { number, trackingKey } = await factory.createReceipt();
    return { params: { number }, query: { key: trackingKey } };
  },
  'GET /track/:number/photos/:photoId': async (factory) => {
    const { receipt, photoId } = await factory.createPhoto();
    return { params: { number: receipt.number, photoId }, query: { key: receipt.trackingKey } };
  },
};

/** One case per route, like `COMMAND_CASES`. An input is `{ params, query, body }`. */
export const ROUTE_CASES = {
  ...Object.fromEntries(
    Object.entries(PUBLIC_REQUESTS).map(([route, prepareInput]) => [
      route,
      { permitted: EVERYONE, prepareInput },
    ]),
  ),
  'POST /auth/password': {
    permitted: ALL_STAFF,
    prepareInput: () => ({ body: { currentPassword: PASSWORD, newPassword: PASSWORD } }),
  },
  'POST /number-blocks/reserve': {
    permitted: ORIGIN_STAFF,
    prepareInput: (factory) => ({
      body: { id: factory.createId(), deviceId: factory.createId(), branchId: factory.origin.id },
    }),
  },
  'POST /receipts/upsert': {
    permitted: ORIGIN_STAFF,
    async prepareInput(factory) {
      const { receiptId: id, number, fields } = await factory.createReceiptInput();
      return { body: { id, number, ...fields } };
    },
  },
  'POST /status-events': {
    permitted: DESTINATION_AGENTS_AND_COURIER,
    async prepareInput(factory) {
      const { eventId: id, ...step } = await factory.createReceiptStep('out_for_delivery');
      const collection = { collectedAmount: 185_000, collectionMethod: 'cash' };
      return { body: { id, ...step, status: 'delivered', ...DELIVERY_PROOF, ...collection } };
    },
  },
  'GET /receipts': {
    permitted: ORIGIN_STAFF,
    prepareInput: (factory) => ({
      query: {
        branch: factory.origin.id,
        limit: 5,
        cursor: `${factory.now}_${factory.createId()}`,
      },
    }),
  },
  'GET /receipts/by-number/:number': {
    permitted: ALL_STAFF,
    prepareInput: async (factory) => ({
      params: { number: (await factory.createReceipt()).number },
    }),
  },
  'POST /manifests/scan': {
    permitted: ORIGIN_AGENTS,
    async prepareInput(factory) {
      const { manifestId } = await factory.createManifest('empty');
      const { number } = await factory.createReceipt();
      return { body: { id: factory.createId(), manifestId, number, pieces: [1] } };
    },
  },
  'PATCH /pickups/:id': {
    permitted: ORIGIN_AGENTS_AND_COURIER,
    prepareInput: async (factory) => ({
      params: { id: await factory.createPickup() },
      body: {
        notes: 'Lantai 2',
        date: '2027-01-04',
        receiptIds: [(await factory.createReceipt()).id],
        status: 'picked_up',
      },
    }),
  },
  'POST /payouts': {
    permitted: ORIGIN_AGENTS,
    prepareInput: async (factory) => ({
      body: await CASH_CASES['cash.payOut'].prepareInput(factory),
    }),
  },
  'GET /reports/export': {
    permitted: ALL_SUPERVISORS,
    prepareInput: () => ({ query: { name: 'ledger', from: '2027-01-01', to: '2027-01-31' } }),
  },
  'PUT /photos': {
    permitted: ['destination.courier'],
    prepareInput: async (factory) => ({
      query: { ids: (await factory.createPhotoDelivery()).photoId, takenAt: factory.now },
      body: await createJpeg(),
    }),
  },
  'GET /photos/:id': {
    permitted: ROUTE_STAFF,
    prepareInput: async (factory) => ({ params: { id: (await factory.createPhoto()).photoId } }),
  },
  'POST /tariffs/import/preview': {
    permitted: ALL_SUPERVISORS,
    prepareInput: () => ({
      query: { sheetIndex: 0, mapping: 'city:0,price:1' },
      body: Buffer.from('Kota,Harga\nMedan,9000\n'),
    }),
  },
  'POST /tariffs/import': {
    permitted: ALL_SUPERVISORS,
    prepareInput: () => ({ body: { tariffs: [TARIFF_FIELDS] } }),
  },
  'GET /tariffs/export': {
    permitted: ALL_SUPERVISORS,
    prepareInput: () => ({ query: { format: 'csv', language: 'en' } }),
  },
  'POST /users': {
    permitted: ALL_SUPERVISORS,
    prepareInput: () => ({ body: createUserFields('supervisor') }),
  },
  'GET /users/:id': {
    permitted: ['origin.supervisor'],
    prepareInput: async (factory) => ({ params: await createUserParams(factory) }),
  },
  'PATCH /users/:id': {
    permitted: ['origin.supervisor'],
    prepareInput: async (factory) => ({
      params: await createUserParams(factory),
      body: { name: 'Rina Wati', role: 'agent', active: false },
    }),
  },
  'POST /users/:id/password': {
    permitted: ['origin.supervisor'],
    prepareInput: async (factory) => ({
      params: await createUserParams(factory),
      body: { password: 'another-password' },
    }),
  },
  'POST /sync/push': {
    permitted: ALL_STAFF,
    prepareInput(factory) {
      const input = CASH_CASES['cash.declareHandover'].prepareInput(factory);
      return { body: { epoch: '1', commands: [createCommand('cash.declareHandover', input)] } };
    },
  },
  'GET /sync/pull': {
    permitted: ALL_STAFF,
    prepareInput: ({ origin }) => ({ query: { cursor: `1_${origin.id}_agent_0` } }),
  },
  'GET /sync/backfill': {
    permitted: ALL_STAFF,
    prepareInput: ({ now }) => ({ query: { cursor: `20_${now}_21` } }),
  },
  'GET /sync/wait': {
    permitted: ALL_STAFF,
    prepareInput: () => ({ query: { cursor: 'stale' } }),
  },
};
