import { isEqual, noop } from "es-toolkit";
import { Alarm, within } from "../contract";
import type { Manifest } from "../copy/Manifest";
import type { Merger } from "../copy/Merger";
import type { Setup } from "../Setup";
import { Follower } from "./Follower";
import { planFor, reachOf, wantsOf } from "./Plan";
import type { Want } from "./Plan";
import { StandingWatch } from "./StandingWatch";

/** A token stays followed this long after it is let go, as a map pans about. */
const LINGER_MS = 20_000;
const FLUSH_TIMEOUT_MS = 30_000;
/** Past this many documents to read twice, moving the cursors is worth a call. */
const MOST_OVERLAP = 10;

type Wish = {
  tables: readonly string[];
  tokens: readonly string[];
  isLetGo: boolean;
};

type PullerSetup<Standing> = Setup<Standing> & {
  manifest: Manifest<Standing>;
  merger: Merger<Standing>;
  /** Runs a step in its turn. A `review` follows, and the copy is stored. */
  enqueue(step: () => void): void;
  queueWants(): Want[];
  /** Has the sender ask the server for its clock. */
  askServer(): void;
  onChange(): void;
};

/** Keeps the copy current: what to follow, and how far it is known to be whole. */
export class Puller<Standing> {
  readonly follower: Follower;
  /** The server has confirmed that the Membership is no longer active. */
  hasEnded = false;
  private readonly watch: StandingWatch<Standing>;
  private readonly wishes = new Set<Wish>();
  private readonly planning: Alarm;
  private readonly heartbeat: Alarm;
  private hasStanding = false;
  private hasAsked = false;
  private isFlushing = false;
  private isPlanStale = true;
  private isStopped = false;

  constructor(private readonly setup: PullerSetup<Standing>) {
    const { clock, remote, merger, enqueue, askServer } = setup;
    this.planning = new Alarm(clock, () => this.plan());
    this.heartbeat = new Alarm(clock, () => {
      if (this.follower.overlap > MOST_OVERLAP) askServer();
    });
    this.follower = new Follower({
      ...setup,
      listen: remote.listen,
      onOffline: askServer,
      receive: (feed, docs, done) =>
        enqueue(() => {
          if (feed.state === "stopped") return;
          merger.take(feed.source, feed.tokens, docs);
          done();
        }),
    });
    this.watch = new StandingWatch({
      ...setup,
      onBreak: askServer,
      onNews: (standing) => enqueue(() => this.takeStanding(standing)),
    });
  }

  /** Starts listening, and tries again whatever has been refused. */
  wake(): void {
    if (this.isStopped) return;
    this.watch.start();
    this.follower.retryRefused();
  }

  stop(): void {
    this.isStopped = true;
    this.watch.stop();
    this.follower.stop();
    this.planning.clear();
    this.heartbeat.clear();
  }

  /** Whether the server refuses to tell of this source or, with none given, of any. */
  isRefused(source?: string): boolean {
    return this.watch.isRefused || this.follower.isRefused(source);
  }

  want(tables: readonly string[], tokens: readonly string[]): () => void {
    const wish = { tables, tokens, isLetGo: false };
    this.wishes.add(wish);
    this.replan();
    return () => {
      wish.isLetGo = true;
      this.setup.clock.after(LINGER_MS, () => {
        this.wishes.delete(wish);
        this.replan();
      });
    };
  }

  /** The tokens of a table that have been asked for, and not let go. */
  askedOf(table: string): string[] {
    return [...this.wishes].flatMap(({ tables, tokens, isLetGo }) =>
      !isLetGo && tables.includes(table) ? tokens : [],
    );
  }

  replan(): void {
    this.isPlanStale = true;
    if (!this.isStopped) this.planning.set(0);
  }

  /** Feeds wait for the first answer, so that their cursors start from now. */
  takeAnswer(serverTime: number | null): void {
    const { facts } = this.setup.manifest;
    facts.serverTime = Math.max(facts.serverTime, serverTime ?? 0);
    if (!this.hasAsked) this.replan();
    this.hasAsked = true;
    if (serverTime !== null) this.setup.enqueue(noop);
  }

  /** Notes how far the copy has come, and asks for what would take it further. */
  review(): void {
    const { manifest, model, clock } = this.setup;
    const { facts } = manifest;
    const currentTo = this.follower.currentTo(
      (source) => model.tables[source]?.deletions !== "never",
    );
    if (currentTo !== null && !this.isPlanStale) {
      facts.settledAt = Math.max(facts.settledAt, currentTo);
      facts.syncedAt = clock.now();
    }
    this.follower.shed();
    if (this.follower.live.some((feed) => feed.heardTo < facts.serverTime)) {
      void this.flush(facts.serverTime);
    } else if (this.follower.overlap > MOST_OVERLAP) {
      this.heartbeat.set(this.setup.limits.lookBackMs);
    }
  }

  private async flush(serverTime: number): Promise<void> {
    const { clock, remote, enqueue } = this.setup;
    if (this.isFlushing) return;
    this.isFlushing = true;
    const isDone = await within(clock, FLUSH_TIMEOUT_MS, remote.flush(), false);
    if (!isDone) {
      this.isFlushing = false;
      if (!this.isStopped) this.planning.set(FLUSH_TIMEOUT_MS);
      return;
    }
    enqueue(() => {
      this.isFlushing = false;
      this.follower.confirm(serverTime);
    });
  }

  private takeStanding(standing: Standing | null): void {
    const { manifest, merger, model } = this.setup;
    const former = manifest.facts.standing;
    if (!isEqual(standing, former)) merger.takeStanding(standing);
    // Feeds go on through a new name or a pause, since each start is billed.
    if (!isEqual(reachOf(model, standing), reachOf(model, former))) {
      this.follower.stop();
    }
    this.hasStanding = standing !== null;
    this.hasEnded = standing === null;
    this.replan();
  }

  private plan(): void {
    const { model, manifest, queueWants, enqueue } = this.setup;
    const wants = [...this.wishes]
      .flatMap(({ tables, tokens }) => wantsOf(tables, tokens))
      .concat(queueWants());
    const standing = manifest.facts.standing ?? this.setup.assumed;
    const plan = planFor(model, standing, wants);
    this.isPlanStale = false;
    this.follower.adopt(plan, this.hasStanding && this.hasAsked);
    const { serverTime, settledAt } = manifest.facts;
    if (settledAt < serverTime) enqueue(noop);
  }
}
