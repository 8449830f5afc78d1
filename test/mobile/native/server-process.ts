// Runs the real server outside Jest's React Native sandbox, until the parent process disconnects.
import { openHeadlessPhone } from '../../support/headless-phone';
import {
  createArrivedReceipt,
  createManifest,
  createReceipt,
  submitStep,
} from '../../support/parcel-actions';
import { requestPickup } from '../../support/pickup-actions';
import { PASSWORD } from '../../support/test-company';
import { startTestServer } from '../../support/test-server';

const server = await startTestServer();
process.once('disconnect', () => server.stop());

const jakartaPhone = await openHeadlessPhone(server, server.jkt.agent);
const bandungPhone = await openHeadlessPhone(server, server.bdo.agent);
const receipt = await createReceipt(jakartaPhone);
const manifest = await createManifest(jakartaPhone, { destinationBranchId: server.bdo.id }, [
  await createReceipt(jakartaPhone),
]);
const pickup = await requestPickup(jakartaPhone);
const outForDelivery = await createArrivedReceipt(bandungPhone, jakartaPhone);
await submitStep(jakartaPhone, 'delivery.start', outForDelivery, {
  holderId: server.jkt.supervisor.id,
});
await jakartaPhone.close();
await bandungPhone.close();

process.send({
  url: server.url,
  credentials: { email: server.jkt.supervisor.authSubject, password: PASSWORD },
  records: { receipt, manifest, pickup, outForDelivery, user: server.jkt.courier },
});
