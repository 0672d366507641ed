export type Clock = {
  now(): number;
  /** Returns the way to call it off. */
  after(ms: number, run: () => void): () => void;
};

/** One pending run at most. It never reads the time, which a person can change. */
export class Alarm {
  private pending: { ms: number; cancel(): void } | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly ring: () => void,
  ) {}

  get isSet(): boolean {
    return this.pending !== null;
  }

  /** Has it ring within this time. */
  set(ms: number): void {
    if (this.pending && this.pending.ms <= ms) return;
    this.clear();
    const cancel = this.clock.after(ms, () => {
      this.pending = null;
      this.ring();
    });
    this.pending = { ms, cancel };
  }

  clear(): void {
    this.pending?.cancel();
    this.pending = null;
  }
}

/** The result of some work, or `late` where it takes too long. */
export function within<T>(
  clock: Clock,
  ms: number,
  work: Promise<T>,
  late: T,
): Promise<T> {
  return new Promise((resolve, reject) => {
    const cancel = clock.after(ms, () => resolve(late));
    work.then(resolve, reject).finally(cancel);
  });
}

/** A wait that doubles with each failure, from a second up to `most`. */
export function backOff(failures: number, most: number): number {
  return Math.min(1000 * 2 ** (failures - 1), most);
}
