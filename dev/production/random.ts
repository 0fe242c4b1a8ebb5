import { createHash } from 'node:crypto';

/** A repeatable random sequence: the hashes of the seed and a counter. */
export class SeededRandom {
  private counter = 0;

  constructor(private readonly seed: number) {}

  nextDouble(): number {
    this.counter += 1;
    return (
      createHash('sha256').update(`${this.seed}:${this.counter}`).digest().readUInt32BE() / 2 ** 32
    );
  }

  /** Both bounds are inclusive. */
  nextInt(min: number, max: number): number {
    return min + Math.floor(this.nextDouble() * (max - min + 1));
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.nextInt(0, items.length - 1)] as Item;
  }
}
