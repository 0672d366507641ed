import type { Standing } from "@hailstep/mobile/src/lib/sync/Model";
import { Alarm } from "@hailstep/sync";
import type { Clock, Doc, Listener, Remote, SentChange } from "@hailstep/sync";
import type { Backend } from "./Backend";
import type { Dice } from "./Dice";

/** `silent` looks connected, and answers nothing. */
export type Signal = "good" | "patchy" | "silent" | "none";

type Reply = Awaited<ReturnType<Remote<Standing>["push"]>>;
type Target = Pick<Listener<unknown>, "onBreak"> & {
  hasHeard: boolean;
  report(): void;
};

const QUICK_MS = 50;
/** Longer than a device waits for an answer. */
const SLOW_MS = 45_000;

/** One run of the app's connection to the model server. */
export class Link implements Remote<Standing> {
  /** What each request carried. */
  readonly requests: SentChange[][] = [];
  documentsRead = 0;
  /** Lets a test lose the replies to requests that the server has taken. */
  losesReplies = false;
  private readonly targets = new Set<Target>();
  private readonly flushes: ((isDone: boolean) => void)[] = [];
  private readonly streaming: Alarm;
  private isCut = false;

  constructor(
    private readonly world: { backend: Backend; time: Clock; dice: Dice },
    private readonly userId: string,
    private readonly signal: () => Signal,
  ) {
    this.streaming = new Alarm(world.time, () => this.snapshot());
    world.backend.db.watchers.add(this.stir);
  }

  /** Requests that are on their way still arrive. */
  cut(): void {
    this.isCut = true;
    this.streaming.clear();
    this.world.backend.db.watchers.delete(this.stir);
  }

  /** Has the listeners hear of the database and the signal as they now are. */
  stir = (): void => {
    if (!this.isCut && !this.streaming.isSet) this.streaming.set(this.lag());
  };

  push: Remote<Standing>["push"] = (changes) => {
    const { backend, time, dice } = this.world;
    this.requests.push(changes);
    return new Promise((resolve) => {
      const answer = (reply: Reply): void =>
        void time.after(this.lag(), () => this.isCut || resolve(reply));
      const arrive = (): void => {
        const most = this.slips() ? dice.below(changes.length) : undefined;
        const reply = backend.push(this.userId, changes, most);
        if (this.slips()) answer({ failure: "offline" });
        else if (!this.losesReplies && !this.slips()) answer(reply);
      };
      if (this.signal() === "none") return answer({ failure: "offline" });
      if (this.isCut || this.signal() === "silent" || this.slips()) return;
      time.after(this.lag(), arrive);
      if (this.slips()) time.after(dice.below(SLOW_MS), arrive);
    });
  };

  listen: Remote<Standing>["listen"] = (query, listener) => {
    const { backend } = this.world;
    let known: Set<Doc> | null = null;
    return this.add(listener, () => {
      if (!backend.admits(this.userId, query.source, query.tokens)) {
        return listener.onBreak("refused");
      }
      const page = backend.db.page(query);
      const docs = page.filter((doc) => !known?.has(doc));
      if (known && docs.length === 0) return;
      known = new Set(page);
      this.documentsRead += docs.length;
      const last = page[query.limit - 1];
      const end = last && { syncedAt: last.syncedAt, position: last };
      listener.onNews({ docs, end });
    });
  };

  watchStanding: Remote<Standing>["watchStanding"] = (listener) => {
    let told: Partial<Standing> = {};
    return this.add(listener, () => {
      const { members, workspace } = this.world.backend;
      const membership = members.get(this.userId);
      if (told.membership === membership && told.workspace === workspace)
        return;
      told = { membership, workspace };
      listener.onNews(membership?.active ? { membership, workspace } : null);
    });
  };

  flush = (): Promise<boolean> => {
    this.stir();
    return new Promise((resolve) => this.flushes.push(resolve));
  };

  private add({ onBreak }: Listener<never>, report: () => void): () => void {
    const target = { onBreak, report, hasHeard: false };
    this.targets.add(target);
    this.stir();
    return () => void this.targets.delete(target);
  }

  /** Every listener hears of one and the same moment, as in Firestore. */
  private snapshot(): void {
    if (this.signal() === "silent") return;
    const isOnline = this.signal() !== "none";
    for (const target of [...this.targets]) {
      if (!this.targets.has(target)) continue;
      if (isOnline) target.report();
      else if (target.hasHeard) target.onBreak("offline");
      target.hasHeard = isOnline;
    }
    this.flushes.splice(0).forEach((resolve) => resolve(isOnline));
  }

  private slips(): boolean {
    return this.signal() === "patchy" && this.world.dice.chance(0.15);
  }

  private lag(): number {
    return 1 + this.world.dice.below(this.slips() ? SLOW_MS : QUICK_MS);
  }
}
