/** The money that physically changed hands, by person and payment method. It never reads the ledger. */
export class Wallets {
  movements = [];
  doorPayments = [];
  handovers = [];

  addMoney(userId, method, amount) {
    this.movements.push({ userId, method, amount });
  }

  findDoorPayment(receiptId, userId) {
    return this.doorPayments.find(
      (payment) => payment.receiptId === receiptId && payment.userId === userId,
    );
  }

  /** A recipient pays a collector once, however many deliveries report that payment. */
  recordDoorPayment({ id: eventId, receiptId }, { collectorId: userId, method, amount }) {
    const payment = this.findDoorPayment(receiptId, userId);
    if (payment) payment.eventIds.push(eventId);
    else this.doorPayments.push({ receiptId, userId, method, amount, eventIds: [eventId] });
  }

  findCountedAmount(handoverId) {
    return this.handovers.find((handover) => handover.handoverId === handoverId)?.countedAmount;
  }

  /** Each agent who counts takes the cash once. What is missing from `expectedAmount` is lost once. */
  recordHandover(handover) {
    const { handoverId, fromUserId, toUserId, countedAmount, expectedAmount } = handover;
    const earlierCounts = this.handovers.filter((earlier) => earlier.handoverId === handoverId);
    if (earlierCounts.some((earlier) => earlier.toUserId === toUserId)) return;
    const lostAmount = earlierCounts.length > 0 ? 0 : Math.max(0, expectedAmount - countedAmount);
    this.addMoney(fromUserId, 'cash', -countedAmount - lostAmount);
    this.addMoney(toUserId, 'cash', countedAmount);
    this.handovers.push(handover);
  }

  /** A recipient is refunded once every delivery that reported their payment is voided. */
  getBalance({ voidedEventIds, confirmedMovements }, userId, method) {
    const isVoided = (eventId) => voidedEventIds.has(eventId);
    return [...this.movements, ...this.doorPayments, ...confirmedMovements]
      .filter((movement) => movement.userId === userId && movement.method === method)
      .filter(({ eventIds }) => !eventIds?.every(isVoided))
      .reduce((sum, { amount }) => sum + amount, 0);
  }
}
