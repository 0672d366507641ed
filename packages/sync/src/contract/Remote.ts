import type { PushReply, SentChange } from "./Protocol";
import type { SyncFields } from "./Rows";

/** Sources beside the tables. The second takes tables' names as its tokens. */
export const TOMBSTONES_BY_TOKEN = "tombstones:token";
export const TOMBSTONES_BY_TABLE = "tombstones:table";

/** A row or a tombstone as the server stores it. Times are in milliseconds. */
export type Doc = SyncFields & { syncedAt: number; [field: string]: unknown };

/** The first documents with any of these tokens, in order of `syncedAt`. */
export type PageQuery = {
  source: string;
  tokens: readonly string[];
  since: number;
  /** The `end` of the page before. */
  after?: unknown;
  limit: number;
};

/** What is new to a listener. It has an `end` once the page is full. */
export type Delivery = { docs: readonly Doc[]; end?: PageEnd };
type PageEnd = { syncedAt: number; position: unknown };

export type Listener<News> = {
  onNews(news: News): void;
  /** It has lost the connection, or been refused. Nothing more will come. */
  onBreak(cause: "offline" | "refused"): void;
};

/**
 * The server. Listeners report only what the server has confirmed, and together
 * never go back in time: Firestore runs them all on one ordered stream.
 */
export type Remote<Standing> = {
  /** Never rejects: a failure is `offline`, or the server's reason. */
  push(changes: SentChange[]): Promise<PushReply | { failure: string }>;
  listen(query: PageQuery, listener: Listener<Delivery>): () => void;
  /** Reports null once the server confirms that the Membership has ended. */
  watchStanding(listener: Listener<Standing | null>): () => void;
  /** True once listeners have reported all that was committed before the call. */
  flush(): Promise<boolean>;
};
