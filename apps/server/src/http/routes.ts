import { addAuthRoutes } from '../auth/auth-routes';
import { createAuthenticator } from '../auth/authenticate';
import { addPayoutRoute } from '../cash/payout-route';
import { addManifestRoutes } from '../manifests/manifest-routes';
import { addNumberRoutes } from '../numbers/number-routes';
import { addPhotoRoutes } from '../photos/photo-routes';
import { addPickupRoutes } from '../pickups/pickup-routes';
import { addReceiptReadRoutes } from '../receipts/receipt-read-routes';
import { addStatusEventRoute } from '../receipts/status-event-route';
import { addUpsertRoute } from '../receipts/upsert-route';
import { addExportRoute } from '../reports/export-route';
import type { ServerContext } from '../server-context';
import { addFeedRoutes } from '../sync/feed-routes';
import { addPushRoute } from '../sync/push-route';
import { addTrackingRoutes } from '../tracking/tracking-routes';
import { addTariffRoutes } from '../tariffs/tariff-routes';
import { addUserRoutes } from '../users/user-routes';
import type { Api } from './api';
import { addServiceRoutes } from './service-routes';

const PUBLIC_ROUTES = [addServiceRoutes, addAuthRoutes, addTrackingRoutes];

/** These routes require an active user with a branch, and read that user from `request.caller`. */
const SIGNED_IN_ROUTES = [
  addNumberRoutes,
  addUpsertRoute,
  addStatusEventRoute,
  addReceiptReadRoutes,
  addManifestRoutes,
  addPickupRoutes,
  addPayoutRoute,
  addExportRoute,
  addPhotoRoutes,
  addTariffRoutes,
  addUserRoutes,
  addPushRoute,
  addFeedRoutes,
];

export async function addRoutes(api: Api, context: ServerContext): Promise<void> {
  for (const addPublicRoutes of PUBLIC_ROUTES) addPublicRoutes(api, context);

  await api.register((signedInApi: Api, _options, done) => {
    signedInApi.decorate('authenticate', createAuthenticator(context));
    signedInApi.decorateRequest('caller');
    signedInApi.addHook('onRequest', async (request) => {
      request.caller = await signedInApi.authenticate(request.headers.authorization);
    });
    for (const addSignedInRoutes of SIGNED_IN_ROUTES) addSignedInRoutes(signedInApi, context);
    done();
  });
}
