import type { Engine, Stored } from "./Engine";
import type { PendingChange } from "./queue/PendingChange";
import type { Connection } from "./queue/Sender";

export type SyncStatus = {
  connection: Connection;
  /** Waiting and failed changes, in the order made. */
  unsent: readonly PendingChange[];
  /** Changes that landed otherwise than asked, until their author has read why. */
  notices: readonly PendingChange[];
  /** When the copy was last known to be current, by the device's clock. */
  syncedAt: number | null;
  isCatchingUp: boolean;
  /** The server has confirmed that the Membership is no longer active. */
  hasEnded: boolean;
};

export function statusOf<Standing>(
  { sender, puller }: Engine<Standing>,
  { queue: { changes }, manifest }: Stored<Standing>,
): SyncStatus {
  return {
    connection: sender.connection,
    unsent: changes.filter(({ receipt }) => !receipt),
    notices: changes.filter(({ receipt }) => receipt?.notices.length),
    syncedAt: manifest.facts.syncedAt,
    isCatchingUp: puller.follower.currentTo(() => true) === null,
    hasEnded: puller.hasEnded,
  };
}
