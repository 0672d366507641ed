import type { Clock } from "@hailstep/sync";
import { sortedLastIndexBy } from "es-toolkit/compat";

type Timer = { at: number; run: (() => void) | null };

/** A tick that is asked for from a promise comes after all other promises. */
async function promisesSettled(): Promise<void> {
  await Promise.resolve();
  return new Promise((resolve) => process.nextTick(resolve));
}

/** A clock that moves only when it is told to, and never waits. */
export class VirtualTime implements Clock {
  private time = Date.parse("2026-05-04T15:00:00.000Z");
  private readonly timers: Timer[] = [];

  now(): number {
    return this.time;
  }

  after(ms: number, run: () => void): () => void {
    const timer: Timer = { at: this.time + ms, run };
    const place = sortedLastIndexBy(this.timers, timer, ({ at }) => at);
    this.timers.splice(place, 0, timer);
    return () => void (timer.run = null);
  }

  /** Runs what falls due in this time, unless `isDone` says so earlier. */
  async pass(ms: number, isDone = (): boolean => false): Promise<void> {
    const end = this.time + ms;
    await promisesSettled();
    while (!isDone()) {
      const [next] = this.timers;
      if (!next || next.at > end) return void (this.time = end);
      this.timers.shift();
      if (!next.run) continue;
      this.time = next.at;
      next.run();
      await promisesSettled();
    }
  }

  /** Lets time pass until some work has ended. */
  async until<T>(work: Promise<T>): Promise<T> {
    let isDone = false;
    const end = (): boolean => (isDone = true);
    work.then(end, end);
    await this.pass(3_600_000, () => isDone);
    if (!isDone) throw new Error("Some work did not end within an hour");
    return work;
  }
}
