import type { Delivery, Doc, Remote } from "../contract";

export type FeedHost = {
  listen: Remote<unknown>["listen"];
  limits: { pageSize: number; lookBackMs: number };
  serverTime(): number;
  /** Merges documents in their turn, and then calls `done`, unless stopped. */
  receive(feed: Feed, docs: readonly Doc[], done: () => void): void;
  onBreak(feed: Feed, cause: "offline" | "refused"): void;
};

/**
 * Keeps some tokens of one source current. It reads a page at a time from a
 * little before their cursors, and stays listening on the last page.
 */
export class Feed {
  state: "reading" | "live" | "stopped" = "reading";
  /** While live, it has heard of all that was committed by this server time. */
  heardTo = 0;
  /**
   * A commit can come after one with a later time, and so slip in behind a page
   * that has been turned. The cursors then wait at `from` for a second reading.
   */
  private doubt: { from: number; until: number } | null = null;
  /** The times of the documents that its listener holds. */
  private times: number[] = [];
  private stopListening: () => void;
  private readonly since: number;
  readonly isFirstPull: boolean;

  constructor(
    private readonly host: FeedHost,
    readonly source: string,
    readonly tokens: readonly string[],
    private readonly cursors: Map<string, number>,
  ) {
    const oldest = Math.min(...tokens.map((token) => cursors.get(token) ?? 0));
    this.isFirstPull = !tokens.every((token) => cursors.has(token));
    this.since = Math.max(0, oldest - host.limits.lookBackMs);
    this.stopListening = this.listen();
  }

  /** The server time up to which it is sure to have missed nothing. */
  get sureTo(): number {
    return Math.min(this.heardTo, this.doubt?.from ?? Infinity);
  }

  /** How many documents a new start would read a second time. */
  get overlap(): number {
    if (this.doubt) return Infinity;
    const start = this.sureTo - this.host.limits.lookBackMs;
    return this.times.filter((time) => time >= start).length;
  }

  /** Whether to start it anew: to settle a doubt, or to shed old documents. */
  isOutgrown(mostOld: number): boolean {
    return this.doubt
      ? this.heardTo >= this.doubt.until
      : this.times.length - this.overlap > mostOld;
  }

  confirm(serverTime: number): void {
    this.heardTo = Math.max(this.heardTo, serverTime);
    this.advanceTo(this.sureTo);
  }

  stop(): void {
    this.state = "stopped";
    this.stopListening();
  }

  private listen(after?: unknown): () => void {
    const { host, source, tokens, since } = this;
    const startedAt = host.serverTime();
    const query = { source, tokens, since, after, limit: host.limits.pageSize };
    return host.listen(query, {
      onBreak: (cause) => host.onBreak(this, cause),
      onNews: (delivery) => {
        if (delivery.end) this.stopListening();
        host.receive(this, delivery.docs, () => this.took(delivery, startedAt));
      },
    });
  }

  private took({ docs, end }: Delivery, startedAt: number): void {
    if (!end) {
      this.state = "live";
      docs.forEach(({ syncedAt }) => this.times.push(syncedAt));
      return this.confirm(startedAt);
    }

    const readAt = Math.max(this.heardTo, startedAt, end.syncedAt);
    const until = end.syncedAt + this.host.limits.lookBackMs;
    if (until > readAt)
      this.doubt = { from: this.doubt?.from ?? readAt, until };
    this.advanceTo(Math.min(end.syncedAt, this.doubt?.from ?? Infinity));
    this.state = "reading";
    this.times = [];
    this.stopListening = this.listen(end.position);
  }

  private advanceTo(time: number): void {
    for (const token of this.tokens) {
      this.cursors.set(token, Math.max(time, this.cursors.get(token) ?? 0));
    }
  }
}
