import { backOff } from "@hailstep/sync";
import type { SnapshotMetadata } from "firebase/firestore";
import { Failure } from "../Failure";
import { CALL_TIMEOUT_MS } from "./Calls";
import { failureOf } from "./Failures";

const LONGEST_WAIT_MS = 60_000;

export type Watch = { retry(): void; stop(): void };

export type Watcher<News> = {
  onNews(news: News): void;
  /** It holds until the next news. */
  onFailure(failure: Failure): void;
};

type Observer<Snapshot> = {
  next(snapshot: Snapshot): void;
  error(error: unknown): void;
};

/**
 * Passes on what the server confirms, or why it does not. Firestore reconnects
 * by itself but ends a listener that it refuses, so that one is started again.
 */
export function keepWatching<Snapshot extends { metadata: SnapshotMetadata }>(
  listen: (observer: Observer<Snapshot>) => () => void,
  { onNews, onFailure }: Watcher<Snapshot>,
): Watch {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopListening: (() => void) | undefined;
  let refusals = 0;

  function stop(): void {
    clearTimeout(timer);
    stopListening?.();
  }
  function start(): void {
    stop();
    const giveUp = (): void => onFailure(new Failure("timed_out"));
    timer = setTimeout(giveUp, CALL_TIMEOUT_MS);
    stopListening = listen({
      next(snapshot) {
        clearTimeout(timer);
        if (snapshot.metadata.fromCache) {
          return onFailure(new Failure("offline"));
        }
        refusals = 0;
        onNews(snapshot);
      },
      error(error) {
        clearTimeout(timer);
        timer = setTimeout(start, backOff(++refusals, LONGEST_WAIT_MS));
        onFailure(failureOf(error));
      },
    });
  }
  start();
  return { retry: start, stop };
}
