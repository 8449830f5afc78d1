/** Presses "Choose a file" on the import screen and picks a file with `buffer` as its content. */
export async function chooseFile(phone, name, buffer) {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.getButton(/^(Choose a file|Pilih file)$/).click();
  await (await fileChooser).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

export function choosePriceList(phone, lines) {
  return chooseFile(phone, 'tarif.csv', Buffer.from(lines.join('\r\n')));
}
