import { openDeliveryPhones } from '../support/delivery-actions';
import { test as baseTest } from './fixtures';

export const AGUS = {
  recipientName: 'Agus Pratama',
  recipientPhone: '081300000003',
  recipientAddress: 'Jl. Tubagus Ismail V No. 7',
};

export const DEWI = {
  recipientName: 'Dewi Lestari',
  recipientPhone: '081300000004',
  recipientAddress: 'Jl. Dipatiukur No. 40, Coblong',
};

export const test = baseTest.extend({
  /** Headless phones of the Jakarta agent (`origin`) and of Bandung's `agent` and `courier`. */
  phones: async ({ server, openHeadlessPhone }, provide) =>
    provide(await openDeliveryPhones(server, openHeadlessPhone)),
});

export function getLatestEvent(phone) {
  return phone.getCard('Timeline').getByRole('listitem').first();
}

export async function addPhoto(phone) {
  await phone.getButton('Add photo').click();
  await phone.getButton('Take photo').click();
  await phone.getHeading('Proof photo').waitFor({ state: 'hidden' });
}

/** Saves the open outcome form as received by the recipient. */
export async function saveAsSelf(phone) {
  await phone.getOption('Self').click();
  await phone.getButton('Save').click();
  await phone.getButton('Save').waitFor({ state: 'hidden' });
}

/** Returns the width of the decoded image on a photo's tile, or 0 until it has loaded. */
export function getPhotoWidth(phone, label = 'Photo 1') {
  return phone
    .getButton(label)
    .locator('img')
    .evaluate((image) => image.naturalWidth);
}
