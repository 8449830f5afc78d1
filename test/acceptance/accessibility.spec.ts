import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import {
  createDeliveredCodReceipt,
  declareHandover,
  payOut,
  recordCollection,
} from '../support/cash-actions';
import { createHeldReceipt } from '../support/delivery-actions';
import { createDepartedManifest, createManifest, createReceipt } from '../support/parcel-actions';
import { createAssignedPickup } from '../support/pickup-actions';
import { listAxeViolations, listOverflowingTexts } from './accessibility-checks';
import { test as baseTest } from './delivery-fixtures';
import { expect } from './fixtures';
import { ROUTE_VISITS } from './route-visits';

const IMPACTS = ['serious', 'critical'];
const COLOR_SCHEMES = { courier: 'dark', agent: 'light', supervisor: 'light' };

const LONG_FIELDS = {
  senderName: 'CV Sumber Rejeki Abadi Sentosa Makmur Cabang Tanah Abang',
  recipientName: 'Raden Ayu Kusumaningtyas Puspitasari Wirahadikusumah',
  recipientAddress: 'Perumahan Bumi Panyileukan Asri Blok K-12 No. 27, RT 004/RW 011',
  codAmount: 125_750_000,
};

const test = baseTest.extend({
  /** Records of the Bandung branch with long names and large amounts. */
  records: async ({ server, phones }, provide) => {
    const { origin, agent, courier } = phones;
    const target = { destinationBranchId: server.bdo.id };
    const paidOutReceipt = await createDeliveredCodReceipt(agent, agent, courier, LONG_FIELDS);
    await recordCollection(courier, paidOutReceipt, { amount: LONG_FIELDS.codAmount });
    await provide({
      handover: await declareHandover(courier, LONG_FIELDS.codAmount),
      payout: { id: await payOut(agent, [paidOutReceipt]) },
      owedReceipt: await createDeliveredCodReceipt(agent, agent, courier, LONG_FIELDS),
      heldReceipt: await createHeldReceipt(phones, LONG_FIELDS),
      newReceipt: await createReceipt(agent, LONG_FIELDS),
      openManifest: await createManifest(agent, target, [await createReceipt(agent, LONG_FIELDS)]),
      incomingManifest: await createDepartedManifest(origin, target, [
        await createReceipt(origin, LONG_FIELDS),
      ]),
      pickup: await createAssignedPickup(agent, server.bdo.courier, {
        senderName: LONG_FIELDS.senderName,
      }),
      user: server.bdo.courier,
    });
  },
});

function listAppRoutes() {
  return readdirSync('apps/mobile/src/app', { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.tsx') && !path.endsWith('_layout.tsx'))
    .map((path) => `/${path}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/');
}

function buildPath({ route, id = undefined, getQuery = undefined }, records) {
  const path = route.replace('[id]', id ? records[id].id : randomUUID());
  return getQuery ? `${path}?${new URLSearchParams(getQuery(records))}` : path;
}

test('ROUTE_VISITS lists every route', () => {
  const visitedRoutes = Object.values(ROUTE_VISITS).flatMap((visits) =>
    visits.map(({ route }) => route),
  );

  expect(visitedRoutes.sort()).toEqual(listAppRoutes().sort());
});

for (const [role, visits] of Object.entries(ROUTE_VISITS)) {
  test(`the ${role}'s screens pass axe and fit 320 dp in Indonesian`, async ({
    server,
    records,
    openPhone,
  }) => {
    const phone = await openPhone(server.bdo[role], {
      language: 'id',
      colorScheme: COLOR_SCHEMES[role],
      width: 320,
      height: 640,
    });

    for (const visit of visits) {
      await phone.navigate(buildPath(visit, records));
      await visit.prepare?.(phone);
      await expect(phone.getHeading(visit.heading), visit.route).toBeVisible();
      await expect(phone.page.getByRole('progressbar', { name: 'Memuat' })).toHaveCount(0);

      expect.soft(await listAxeViolations(phone.page, IMPACTS), visit.route).toEqual([]);
      expect.soft(await listOverflowingTexts(phone.page), visit.route).toEqual([]);

      // A real click would wait for the double-tap guard on each screen.
      const backButton = phone.getButton('Kembali');
      if (!visit.prepare && (await backButton.isVisible())) await backButton.dispatchEvent('click');
    }
  });
}
