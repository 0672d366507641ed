import { scoreOf } from "@hailstep/storms";
import type { Signal } from "@hailstep/storms";
import type { ReactNode } from "react";
import { ListRow, Text } from "..";
import { t } from "../../i18n";
import {
  localDate,
  signalDistance,
  signalLabels,
  signalTitle,
} from "../../lib/weather";
import { SizeMark } from "./SizeMark";

type SignalRowProps = {
  signal: Signal;
  /** From a roof, whose score is then shown. */
  miles?: number;
  actions?: ReactNode;
  onPress?(): void;
};

export function SignalRow({
  signal,
  miles,
  ...row
}: SignalRowProps): ReactNode {
  const score = t("weather.scoreOf", { score: scoreOf(signal, miles).total });
  const where =
    miles === undefined ? signal.place : signalDistance(signal, miles);
  return (
    <ListRow
      {...row}
      leading={<SizeMark strength={signal} />}
      title={`${signalTitle(signal)}, ${localDate(signal)}`}
      detail={signalLabels(signal).join(" · ")}
    >
      <Text variant="label">{where ? `${where} · ${score}` : score}</Text>
    </ListRow>
  );
}
