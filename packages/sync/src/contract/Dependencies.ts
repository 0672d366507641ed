/** The ids of the rows that a change alters, and of others that it needs. */
export type Dependencies = {
  alters: readonly string[];
  needs: readonly string[];
};

/** Walks a queue in order, and tells which changes wait behind a stuck one. */
export class Holdups {
  private readonly stuck = new Set<string>();

  add({ alters }: Dependencies): void {
    alters.forEach((id) => this.stuck.add(id));
  }

  /** Whether a change must wait. One that waits holds up others in turn. */
  holds(change: Dependencies): boolean {
    const isStuck = (id: string): boolean => this.stuck.has(id);
    const isHeld = change.alters.some(isStuck) || change.needs.some(isStuck);
    if (isHeld) this.add(change);
    return isHeld;
  }
}
