import fc from 'fast-check';

/** The only source of a schedule's choices, so one seed always gives the same schedule. */
export class SeededRandom {
  private readonly values: Iterator<number, unknown>;

  constructor(seed: number) {
    const [stream] = fc.sample(fc.infiniteStream(fc.noBias(fc.nat())), { seed, numRuns: 1 });
    this.values = stream ?? [].values();
  }

  /** Returns an integer from 0 to `limit - 1`. */
  pickInteger(limit: number): number {
    return Number(this.values.next().value) % limit;
  }

  pickBoolean(truePercentage = 50): boolean {
    return this.pickInteger(100) < truePercentage;
  }

  pickElement<Element>(elements: readonly Element[]): Element | undefined {
    return elements[this.pickInteger(elements.length || 1)];
  }

  pickWeighted<Element>(entries: readonly [weight: number, element: Element][]) {
    return this.pickElement(
      entries.flatMap(([weight, element]) => Array.from({ length: weight }, () => element)),
    );
  }
}
