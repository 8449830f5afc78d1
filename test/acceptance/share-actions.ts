/** Waits for the share sheet, closes it and returns its file. A PDF's bytes are its source HTML. */
export async function takeSharedFile(phone) {
  const closeButton = phone.getButton('Close share sheet');
  await closeButton.waitFor();
  const { name, mimeType, bytes } = await phone.page.evaluate(() =>
    window.phone.sharing.getOpenFile(),
  );
  await closeButton.click();
  return { name, mimeType, bytes: Buffer.from(bytes) };
}
