import { noop } from "es-toolkit";

/** Runs pieces of work one at a time, in the order asked. */
export class Turns {
  private last: Promise<unknown> = Promise.resolve();

  take<T>(work: () => Promise<T>): Promise<T> {
    const result = this.last.then(work);
    this.last = result.catch(noop);
    return result;
  }
}
