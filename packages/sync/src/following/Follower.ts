import { chunk, partition, sortBy, sumBy } from "es-toolkit";
import { Alarm, backOff } from "../contract";
import type { Clock } from "../contract";
import type { Manifest } from "../copy/Manifest";
import { Feed } from "./Feed";
import type { FeedHost } from "./Feed";
import { dropIdleCursors, startTombstones } from "./Plan";
import type { Plan } from "./Plan";

/** Firestore's limit on the alternatives in one query. */
const TOKENS_PER_FEED = 30;
/** How many more feeds than it needs a source may have before they merge. */
const SPARE_FEEDS = 3;
/**
 * A listener is billed afresh for all that it holds when its stream drops, and
 * Firestore's client goes through it all at each snapshot of any listener.
 */
const MOST_OLD_DOCS = 25;
const LONGEST_WAIT_MS = 300_000;

type FollowerSetup = Omit<FeedHost, "onBreak" | "serverTime"> & {
  clock: Clock;
  manifest: Manifest;
  /** A feed has started or ended. */
  onChange(): void;
  onOffline(): void;
};

/** Runs the fewest feeds that cover a plan. */
export class Follower {
  private plan: Plan = new Map();
  private feeds: Feed[] = [];
  private isRunning = false;
  /** Sources that the server has refused, until their back-off ends. */
  private readonly refused = new Set<string>();
  private refusals = 0;
  private readonly retry: Alarm;
  private readonly host: FeedHost;

  constructor(private readonly setup: FollowerSetup) {
    this.retry = new Alarm(setup.clock, () => this.retryRefused());
    this.host = {
      ...setup,
      serverTime: () => setup.manifest.facts.serverTime,
      onBreak: (feed, cause) => this.takeBreak(feed, cause),
    };
  }

  get live(): Feed[] {
    return this.feeds.filter(({ state }) => state === "live");
  }

  /** How many documents a new start would read a second time. */
  get overlap(): number {
    return sumBy(this.live, ({ overlap }) => overlap);
  }

  follows(source: string, token: string): boolean {
    return this.plan.get(source)?.has(token) ?? false;
  }

  isRefused(source?: string): boolean {
    return source ? this.refused.has(source) : this.refused.size > 0;
  }

  feedOf(source: string, token: string): Feed | undefined {
    return this.feeds.find(
      (feed) => feed.source === source && feed.tokens.includes(token),
    );
  }

  /** The server time to which these sources are current, if all are live. */
  currentTo(matters: (source: string) => boolean): number | null {
    const feeds = this.feeds.filter(({ source }) => matters(source));
    const isLive =
      feeds.length > 0 &&
      feeds.every(({ state }) => state === "live") &&
      ![...this.refused].some(matters);
    return isLive ? Math.min(...feeds.map(({ sureTo }) => sureTo)) : null;
  }

  adopt(plan: Plan, isRunning: boolean): void {
    this.plan = plan;
    this.isRunning = isRunning;
    this.arrange();
  }

  /** Starts these feeds again from their cursors. */
  restart(isPicked: (feed: Feed) => boolean): void {
    this.end(isPicked);
    this.arrange();
  }

  /** Every live feed has heard of all that was committed by this time. */
  confirm(serverTime: number): void {
    this.live.forEach((feed) => feed.confirm(serverTime));
  }

  /** Starts anew the feeds that hold old documents, or have a doubt to settle. */
  shed(): void {
    const outgrown = this.live.filter((feed) => feed.isOutgrown(MOST_OLD_DOCS));
    if (outgrown.length > 0) this.restart((feed) => outgrown.includes(feed));
  }

  retryRefused(): void {
    this.refused.clear();
    this.arrange();
  }

  stop(): void {
    this.isRunning = false;
    this.end(() => true);
    this.refused.clear();
    this.refusals = 0;
    this.retry.clear();
  }

  private takeBreak(broken: Feed, cause: "offline" | "refused"): void {
    if (cause === "offline") {
      this.setup.onOffline();
    } else {
      this.refused.add(broken.source);
      if (!this.retry.isSet) {
        this.retry.set(backOff(++this.refusals, LONGEST_WAIT_MS));
      }
    }
    this.restart((feed) => feed === broken);
  }

  private arrange(): void {
    if (this.isRunning) {
      this.end((f) => !f.tokens.some((token) => this.follows(f.source, token)));
      const gaps = [...this.plan]
        .filter(([source]) => !this.refused.has(source))
        .map(([source, all]) => ({ source, tokens: this.gapIn(source, all) }))
        .filter(({ tokens }) => tokens.length > 0);
      if (gaps.length > 0) {
        const fed = this.feeds.flatMap(({ tokens }) => tokens);
        dropIdleCursors(this.plan, this.setup.manifest, fed);
        startTombstones(this.plan, this.setup.manifest);
      }
      gaps.forEach(({ source, tokens }) => this.start(source, tokens));
    }
    this.setup.onChange();
  }

  /** The tokens that have no feed, once too scattered feeds have been ended. */
  private gapIn(source: string, tokens: ReadonlySet<string>): string[] {
    const own = (): Feed[] => this.feeds.filter((f) => f.source === source);
    if (own().length > Math.ceil(tokens.size / TOKENS_PER_FEED) + SPARE_FEEDS) {
      this.end((feed) => feed.source === source && feed.state === "live");
    }
    const unfed = new Set(tokens);
    own().forEach((feed) => feed.tokens.forEach((one) => unfed.delete(one)));
    return [...unfed];
  }

  /** New tokens are pulled apart, so that the others are not read again. */
  private start(source: string, tokens: string[]): void {
    const cursors = this.setup.manifest.cursorsOf(source);
    const byAge = sortBy(
      tokens.map((token) => ({ token, time: cursors.get(token) ?? 0 })),
      ["time"],
    ).map(({ token }) => token);
    for (const alike of partition(byAge, (token) => cursors.has(token))) {
      for (const some of chunk(alike, TOKENS_PER_FEED)) {
        this.feeds.push(new Feed(this.host, source, some, cursors));
      }
    }
  }

  private end(isPicked: (feed: Feed) => boolean): void {
    const [ended, kept] = partition(this.feeds, isPicked);
    this.feeds = kept;
    ended.forEach((feed) => feed.stop());
  }
}
