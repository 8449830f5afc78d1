import { createManualClock } from './clocks';
import { openDeliveryPhones } from './delivery-actions';
import { test as serverTest } from './server-fixtures';

/** Adds `phones`: an origin agent, a destination agent, and a courier with a manual clock. */
export const test = serverTest.extend('phones', ({ server, openPhone }) =>
  openDeliveryPhones(server, openPhone, { clock: createManualClock() }),
);
