/** 2.3 kg at 30×20×10 cm, by the accessible name of each field. */
const TYPED_FIELDS = {
  'Sender phone': '0812-0000-0001',
  'Sender name': 'Budi Santoso',
  'Sender address': 'Jl. Sudirman No. 10, Jakarta',
  'Recipient phone': '+62 813 0000 0002',
  'Recipient name': 'Siti Rahayu',
  'Recipient address': 'Jl. Dago No. 112, Coblong',
  Contents: 'Pakaian',
  'Weight (kg)': '2.3',
  'Length (cm)': '30',
  'Width (cm)': '20',
  'Height (cm)': '10',
};

export function getCitySearch(phone) {
  return phone.page.getByRole('searchbox', { name: 'City or regency' });
}

export async function selectDestination(phone, city) {
  await phone.getRow('Destination city').click();
  await getCitySearch(phone).fill(city);
  await phone.getOption(city).click();
}

export async function fillReceiptForm(phone, { city = 'Kota Bandung', ...typedFields } = {}) {
  await selectDestination(phone, city);
  for (const [label, text] of Object.entries({ ...TYPED_FIELDS, ...typedFields })) {
    await phone.getField(label).fill(text);
  }
}

/** The line of the receipt detail that holds its current status. */
export function getStatusLine(phone) {
  return phone.page.getByRole('status', { name: 'Status', exact: true });
}

/** Syncs `phone`, and returns the Jakarta receipts on the server. */
export async function listServerReceipts(server, phone) {
  await phone.sync();
  const sendRequest = await server.createRequester(server.jkt.agent);
  return (await sendRequest('GET', '/receipts')).body.items;
}
