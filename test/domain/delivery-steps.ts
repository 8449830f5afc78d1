/** Has the BDO courier take an arrived parcel out and fail to deliver it, `attemptCount` times. */
export async function failAttempts({ applyStep, bdo }, receiptId, attemptCount) {
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    await applyStep(bdo.courier, 'delivery.start', receiptId);
    await applyStep(bdo.courier, 'delivery.fail', receiptId, { failReason: 'recipient_absent' });
  }
}

export async function createReturnedReceipt(company, overrides = {}) {
  const receiptId = await company.createArrivedReceipt(overrides);
  await failAttempts(company, receiptId, 3);
  await company.applyStep(company.bdo.courier, 'delivery.return', receiptId);
  return receiptId;
}
