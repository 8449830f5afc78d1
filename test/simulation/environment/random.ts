import { hash } from 'node:crypto';
import { v4 as createUuid } from 'uuid';

/** Draws values from the SHA-512 digests of `seed` and a counter. */
export class Random {
  digestCount = 0;
  unusedBytes = Buffer.alloc(0);

  constructor(seed) {
    this.seed = seed;
  }

  drawBytes(byteCount) {
    if (this.unusedBytes.length < byteCount)
      this.unusedBytes = hash('sha512', `${this.seed} ${this.digestCount++}`, 'buffer');
    const bytes = this.unusedBytes.subarray(0, byteCount);
    this.unusedBytes = this.unusedBytes.subarray(byteCount);
    return bytes;
  }

  /** Returns a number in [0, 1). */
  drawFraction() {
    return this.drawBytes(4).readUInt32BE() / 2 ** 32;
  }

  /** Both bounds are inclusive. */
  drawInteger(min, max) {
    return min + Math.floor(this.drawFraction() * (max - min + 1));
  }

  drawBoolean(probability) {
    return this.drawFraction() < probability;
  }

  drawId() {
    return createUuid({ random: this.drawBytes(16) });
  }

  /** Returns undefined when `items` is empty. */
  drawItem(items) {
    return items[this.drawInteger(0, items.length - 1)];
  }

  drawWeightedItem(items) {
    let remainder = this.drawFraction() * items.reduce((sum, { weight }) => sum + weight, 0);
    return items.find(({ weight }) => (remainder -= weight) < 0) ?? items.at(-1);
  }

  /** Scales each weight by 0.25 to 3, so that every seed has its own mix of `items`. */
  varyWeights(items) {
    return items.map((item) => ({
      ...item,
      weight: item.weight * this.drawItem([0.25, 1, 1, 1, 3]),
    }));
  }
}
