import { isSameList } from "./contract";
import type { Engine, Stored } from "./Engine";
import type { PendingChange } from "./queue/PendingChange";
import type { Connection } from "./queue/Sender";

type Changes = readonly PendingChange[];

export type SyncStatus = {
  connection: Connection;
  /** Waiting and failed changes, in the order made. */
  unsent: Changes;
  /** Changes that landed otherwise than asked, until their author has read why. */
  notices: Changes;
  /** When the copy was last known to be current, by the device's clock. */
  syncedAt: number | null;
  isCatchingUp: boolean;
  /** A listener has been refused, and waits for its next try. */
  isRefused: boolean;
  /** The server has confirmed that the Membership is no longer active. */
  hasEnded: boolean;
};

/** The status, which is `last` itself where nothing in it has changed. */
export function statusOf<Standing>(
  { sender, puller }: Engine<Standing>,
  { queue: { changes }, manifest }: Stored<Standing>,
  last: SyncStatus | null,
): SyncStatus {
  const kept = (list: Changes, known?: Changes): Changes =>
    known && isSameList(list, known) ? known : list;
  const status = {
    connection: sender.connection,
    unsent: kept(
      changes.filter(({ receipt }) => !receipt),
      last?.unsent,
    ),
    notices: kept(
      changes.filter((c) => c.receipt?.notices.length),
      last?.notices,
    ),
    syncedAt: manifest.facts.syncedAt,
    isCatchingUp: puller.follower.currentTo(() => true) === null,
    isRefused: puller.isRefused(),
    hasEnded: puller.hasEnded,
  };
  return last && isSameList(Object.values(status), Object.values(last))
    ? last
    : status;
}
