import { hiddenFrom } from "@hailstep/domain";
import type { Pin } from "@hailstep/domain";
import { outlineAround } from "@hailstep/geo";
import { useState } from "react";
import type { ReactNode } from "react";
import { v4 as newId } from "uuid";
import { Button, Callout, JobProgress } from "..";
import { useCallMutation, useJob, useRows, useTeam } from "../../hooks";
import { t } from "../../i18n";
import { describeError } from "../../lib/Failure";
import { nameWith } from "../../lib/routes/Wording";

/** About a front yard. */
const MARGIN_MILES = 0.015;

type HiddenStopsProps = {
  assigneeId: string;
  pins: readonly Pin[];
  name: string;
};

/** Tells an admin of stops that a rep cannot see, and draws a territory for them. */
export function HiddenStops(props: HiddenStopsProps): ReactNode {
  const { assigneeId, pins } = props;
  const { members, nameOf } = useTeam();
  const territories = useRows("territories");
  const drawing = useCallMutation("saveTerritories");
  const job = useJob(drawing.data?.jobId);
  const [id, setId] = useState(() => newId());

  const isRep = members.some((m) => m.id === assigneeId && m.role === "rep");
  const hidden = hiddenFrom(assigneeId, pins, territories.rows);
  const [first] = hidden;
  const progress = (
    <JobProgress
      label={t("routes.hidden.drawing")}
      job={job}
      remedy={t("territories.pinsNotMoved")}
    />
  );
  // The territory is there by then, so no stop counts as hidden any more.
  if (job?.reason) return progress;
  if (!isRep || territories.isLoading || !first) return null;

  const draw = (): void => {
    const name = nameWith(props.name.trim() || nameOf(assigneeId));
    const polygon = outlineAround(hidden, MARGIN_MILES);
    drawing.mutate(
      {
        workspaceId: first.workspaceId,
        territories: [{ id, name, polygon, repIds: [assigneeId] }],
      },
      { onSuccess: () => setId(newId()) },
    );
  };

  return (
    <Callout
      tone="caution"
      text={t("routes.hidden.text", {
        count: hidden.length,
        name: nameOf(assigneeId),
      })}
    >
      <Callout
        tone="bad"
        text={drawing.error ? describeError(drawing.error) : undefined}
      />
      {job && job.state !== "done" ? (
        progress
      ) : (
        <Button
          kind="secondary"
          icon="vector-polygon"
          label={t("routes.hidden.draw")}
          busy={drawing.isPending}
          onPress={draw}
        />
      )}
    </Callout>
  );
}
