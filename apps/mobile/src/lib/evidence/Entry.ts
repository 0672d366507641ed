import { changesSince } from "@hailstep/domain";
import type { KeptSignal } from "@hailstep/domain";
import type { Signal } from "@hailstep/storms";
import { t } from "../../i18n";
import {
  signalDistance,
  signalLabels,
  signalTitle,
  signalWhen,
} from "../weather";

/** A signal as evidence for one roof. */
export type Entry = {
  signal: Signal;
  miles: number;
  /** What its source has done to it since a case kept it. */
  change?: string;
};

/** Its distance, kind and status. */
export function standingOf({ signal, miles }: Entry): string {
  return [signalDistance(signal, miles), ...signalLabels(signal)].join(" · ");
}

export function changeNotice(
  kept: KeptSignal,
  now: Signal,
): string | undefined {
  const values = {
    title: signalTitle(now),
    time: signalWhen(now),
    status: t(`weather.status.${now.status}`).toLowerCase(),
  };
  const what = changesSince(kept, now)
    .map((kind) => t(`evidence.sourceChanges.${kind}`, values))
    .join("; ");
  return what ? t("evidence.case.changed", { what }) : undefined;
}
