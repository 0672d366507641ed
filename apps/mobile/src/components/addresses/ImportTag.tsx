import type { Import } from "@hailstep/domain";
import type { ReactNode } from "react";
import { Tag } from "..";
import type { Tone } from "../../constants";
import { t } from "../../i18n";
import { useImports } from "../../stores/Imports";

const TONES: Record<Import["state"], Tone> = {
  sending: "caution",
  working: "chalk",
  done: "good",
  stopped: "bad",
  takingBack: "chalk",
  takenBack: "muted",
};

type ImportTagProps = { record: Import };

export function ImportTag({ record }: ImportTagProps): ReactNode {
  const isSentFromHere = useImports(({ sendings }) => {
    const sending = sendings[record.id];
    return sending !== undefined && !sending.failure;
  });
  const state =
    record.state === "sending" && isSentFromHere ? "working" : record.state;
  return <Tag label={t(`addresses.state.${state}`)} tone={TONES[state]} />;
}
