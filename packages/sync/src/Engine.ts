import { isEqual } from "es-toolkit";
import { Alarm } from "./contract";
import { Copy } from "./copy/Copy";
import type { Manifest } from "./copy/Manifest";
import { Merger } from "./copy/Merger";
import { Shelf } from "./copy/Shelf";
import { Puller } from "./following/Puller";
import { keysOf } from "./Keys";
import { News } from "./News";
import { Forecast } from "./queue/Forecast";
import type { PendingChange } from "./queue/PendingChange";
import type { Queue } from "./queue/Queue";
import { Sender } from "./queue/Sender";
import type { Setup } from "./Setup";
import { Turns } from "./Turns";

const COMMIT_AFTER_MS = 200;
/** A long pull is stored now and then, and not after each page. */
const COMMIT_EVERY_MS = 2000;

/** What a device finds in storage when it starts. */
export type Stored<Standing> = {
  allKeys: readonly string[];
  manifest: Manifest<Standing>;
  queue: Queue;
};

/** Joins the queue, the copy and the server, and keeps their steps in order. */
export class Engine<Standing> {
  readonly news = new News();
  /** Whatever alters what the screen shows takes a turn. */
  readonly turns = new Turns();
  readonly shelf: Shelf;
  readonly copy: Copy;
  readonly forecast: Forecast<Standing>;
  readonly sender: Sender;
  readonly puller: Puller<Standing>;
  isClosed = false;
  private readonly merging: Alarm;
  private readonly committing: Alarm;
  private readonly asking: Alarm;
  private readonly steps: (() => void)[] = [];
  /** The `settledAt` that storage has. Changes leave the queue by this one. */
  private settledAt: number;

  constructor(
    private readonly setup: Setup<Standing>,
    private readonly stored: Stored<Standing>,
    private readonly onChange: () => void,
  ) {
    const { model, clock, remote } = setup;
    const { manifest, queue, allKeys } = stored;
    this.settledAt = manifest.facts.settledAt;
    this.merging = new Alarm(clock, () => void this.merge());
    this.committing = new Alarm(clock, () => void this.commit());
    this.asking = new Alarm(clock, () => void this.sender.wake());
    this.shelf = new Shelf(
      {
        ...setup,
        keys: keysOf(setup),
        isFollowed: (table, token) => this.isFollowed(table, token),
        onLoss: (table) => this.takeLoss(table),
      },
      manifest,
      allKeys,
    );
    this.copy = new Copy(model.tables, manifest, this.shelf);
    this.forecast = new Forecast(model, this.copy, this.news);
    this.puller = new Puller({
      ...setup,
      manifest,
      merger: new Merger(model, manifest, this.shelf, this.copy, this.news),
      enqueue: (step) => this.enqueue(step),
      queueWants: () => this.forecast.follows(),
      askServer: () => this.asking.set(0),
      onChange,
    });
    this.sender = new Sender({
      queue,
      clock,
      push: remote.push,
      onAnswer: (serverTime) => {
        this.puller.takeAnswer(serverTime);
        onChange();
      },
    });
  }

  get standing(): Standing {
    return this.stored.manifest.facts.standing ?? this.setup.assumed;
  }

  /** Takes in what has arrived, lays the queue over it and tells the screen. */
  merge(): Promise<void> {
    return this.turns.take(async () => {
      const steps = this.steps.splice(0);
      for (const step of steps) await this.shelf.resolve(step);
      const followed = this.forecast.follows();
      await this.shelf.resolve(() => {
        const { changes } = this.stored.queue;
        const unsettled = changes.filter((change) => !this.isSettled(change));
        this.forecast.rebase(unsettled, this.standing);
      });
      if (!isEqual(followed, this.forecast.follows())) this.puller.replan();
      if (steps.length > 0) {
        this.puller.review();
        this.commitSoon();
      }
      await this.publish();
    });
  }

  async publish(): Promise<void> {
    const tell = await this.shelf.resolve(() =>
      this.news.gather(this.forecast),
    );
    tell();
    this.onChange();
  }

  commitSoon(): void {
    const isCurrent = this.puller.follower.currentTo(() => true) !== null;
    if (this.isClosed) return;
    this.committing.set(isCurrent ? COMMIT_AFTER_MS : COMMIT_EVERY_MS);
  }

  /** Stores the copy, and only then lets go of the changes that it holds. */
  async commit(): Promise<void> {
    const { manifest, queue } = this.stored;
    const { settledAt } = manifest.facts;
    this.committing.clear();
    await this.shelf.commit();
    this.settledAt = Math.max(this.settledAt, settledAt);
    // One with something to tell its author stays until that has been read.
    const done = queue.changes.filter(
      (change) => this.isSettled(change) && !change.receipt?.notices.length,
    );
    await queue.remove(done.map(({ id }) => id));
    await this.merge();
  }

  async close(): Promise<void> {
    this.isClosed = true;
    this.sender.stop();
    this.puller.stop();
    this.merging.clear();
    this.asking.clear();
    await this.merge();
    await this.commit();
  }

  private enqueue(step: () => void): void {
    if (this.isClosed) return;
    this.steps.push(step);
    this.merging.set(0);
  }

  private isSettled({ receipt }: PendingChange): boolean {
    return receipt !== null && receipt.at <= this.settledAt;
  }

  private isFollowed(table: string, token: string): boolean {
    return (
      this.puller.follower.follows(table, token) ||
      this.setup.model.ownTokens(table, this.standing).includes(token)
    );
  }

  private takeLoss(table: string): void {
    this.puller.follower.restart(({ source }) => source === table);
    this.enqueue(() => this.news.tableChanged(table));
  }
}
