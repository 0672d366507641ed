import { hasFailed } from "@hailstep/sync";
import type { SyncStatus } from "@hailstep/sync";
import type { IconName } from "../../components";
import type { Tone } from "../../constants";
import { t } from "../../i18n";
import { usePhotoCounts } from "../photos/usePhotoQueue";
import { useSyncStatus } from "./useReplica";

const LOOKS = {
  synced: { icon: "cloud-check-outline", tone: "good" },
  updating: { icon: "cloud-download-outline", tone: "chalk" },
  sending: { icon: "cloud-upload-outline", tone: "chalk" },
  offline: { icon: "cloud-off-outline", tone: "caution" },
  queued: { icon: "cloud-off-outline", tone: "caution" },
  paused: { icon: "pause-circle-outline", tone: "caution" },
  behind: { icon: "cloud-alert-outline", tone: "caution" },
  notices: { icon: "information-outline", tone: "caution" },
  failed: { icon: "alert-circle-outline", tone: "bad" },
  signed_out: { icon: "account-alert-outline", tone: "bad" },
  not_member: { icon: "account-alert-outline", tone: "bad" },
} satisfies Record<string, { icon: IconName; tone: Tone }>;
type State = keyof typeof LOOKS;

type Summary = {
  state: State;
  icon: IconName;
  tone: Tone;
  headline: string;
  /** What it means for the user's work. */
  advice: string;
  failed: number;
};

/** The one thing most worth saying, and the count that goes with it. */
function stateOf(
  { connection, notices, isCatchingUp, isRefused }: SyncStatus,
  waiting: number,
  failed: number,
): [State, number] {
  if (connection === "signed_out" || connection === "not_member") {
    return [connection, waiting];
  }
  if (waiting > 0 && connection === "offline") return ["queued", waiting];
  if (waiting > 0 && connection === "paused") return ["paused", waiting];
  if (failed > 0) return ["failed", failed];
  if (notices.length > 0) return ["notices", notices.length];
  if (waiting > 0) return ["sending", waiting];
  if (connection === "offline") return ["offline", 0];
  if (isRefused) return ["behind", 0];
  return [isCatchingUp || connection !== "online" ? "updating" : "synced", 0];
}

/** How the queue, the photos and the copy stand, in words. */
export function useSyncSummary(): Summary {
  const status = useSyncStatus();
  const photos = usePhotoCounts();
  const failedChanges = status.unsent.filter(hasFailed).length;
  const failed = failedChanges + photos.failed;
  const waiting = status.unsent.length - failedChanges + photos.waiting;
  const [state, count] = stateOf(status, waiting, failed);
  return {
    ...LOOKS[state],
    state,
    failed,
    headline: t(`sync.headline.${state}`, { count }),
    advice: t(`sync.advice.${state}`),
  };
}
