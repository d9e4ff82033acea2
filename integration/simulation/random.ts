import { createHash, randomBytes } from 'node:crypto';

/** A deterministic source of choices and ids. */
export class Random {
  private drawCount = 0;
  /** Keeps two runs of one seed apart in the database without changing how their ids sort. */
  private readonly idPrefix = randomBytes(4).toString('hex');

  constructor(private readonly seed: number) {}

  /** Returns an integer from 0 to `limit` - 1. */
  drawInteger(limit: number) {
    return this.drawBytes().readUInt32BE() % limit;
  }

  drawBoolean(truePercentage = 50) {
    return this.drawInteger(100) < truePercentage;
  }

  /** Returns undefined if `values` is empty. */
  pickValue<Value>(values: readonly Value[]) {
    return values[this.drawInteger(values.length)];
  }

  pickWeightedKey<Key extends string>(weights: Record<Key, number>) {
    const entries = Object.entries<number>(weights);
    return this.pickValue(entries.flatMap(([key, weight]) => Array<Key>(weight).fill(key as Key)));
  }

  readonly createQrToken = () => this.drawBytes().toString('hex', 0, 16);

  readonly createId = () =>
    this.createQrToken().replace(/^.{8}(.{4})(.{4})(.{4})/, `${this.idPrefix}-$1-$2-$3-`);

  private drawBytes() {
    return createHash('sha256').update(`${this.seed}:${this.drawCount++}`).digest();
  }
}
