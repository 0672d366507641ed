import type { Stage } from "@hailstep/domain";
import type { ReactNode } from "react";
import type { Tone } from "../../constants";
import { t } from "../../i18n";
import { Tag } from "../feedback";
import type { IconName } from "../media";

export const STAGE_LOOKS: Record<Stage, { icon: IconName; tone: Tone }> = {
  appointment: { icon: "calendar-clock", tone: "chalk" },
  inspected: { icon: "ladder", tone: "chalk" },
  proposal: { icon: "file-sign", tone: "chalk" },
  won: { icon: "trophy-outline", tone: "good" },
  lost: { icon: "close-circle-outline", tone: "muted" },
};

type StageTagProps = { stage: Stage };

export function StageTag({ stage }: StageTagProps): ReactNode {
  return <Tag {...STAGE_LOOKS[stage]} label={t(`common.stage.${stage}`)} />;
}
