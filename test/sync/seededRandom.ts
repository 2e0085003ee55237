import { v4 as createUuid } from 'uuid';

/** A deterministic generator (mulberry32). */
export class SeededRandom {
  constructor(private state: number) {}

  /** Returns an integer from 0 up to, but not including, `limit`. */
  drawInteger(limit: number) {
    return Math.floor(this.drawFraction() * limit);
  }

  drawBoolean(probability: number) {
    return this.drawFraction() < probability;
  }

  pickItem<Item>(items: readonly Item[]) {
    return items[this.drawInteger(items.length)] as Item;
  }

  generateUuid() {
    return createUuid({ random: Uint8Array.from({ length: 16 }, () => this.drawInteger(256)) });
  }

  private drawFraction() {
    this.state = (this.state + 0x6d2b79f5) | 0;
    let bits = Math.imul(this.state ^ (this.state >>> 15), this.state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }
}
