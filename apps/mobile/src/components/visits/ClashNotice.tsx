import { clashesWith } from "@hailstep/domain";
import type { ReactNode } from "react";
import { Callout } from "..";
import { useMember } from "../../hooks";
import { useErrands } from "../../hooks/followUps";
import { t } from "../../i18n";
import { formatTime, shortDoor } from "../../lib/Format";

type ClashNoticeProps = { pinId: string; at: string };

/** The rep's other appointments near this time. It warns, and forbids nothing. */
export function ClashNotice(appointment: ClashNoticeProps): ReactNode {
  const { errands } = useErrands(useMember().userId);
  const lines = clashesWith(appointment, errands).map(({ at, door }) =>
    t("visits.clash", { time: formatTime(at), door: shortDoor(door) }),
  );
  return <Callout tone="caution" text={lines.join("\n")} />;
}
