import type { Pin, PlannedRoute } from "@hailstep/domain";
import { intersectionBy } from "es-toolkit";
import type { ReactNode } from "react";
import { t } from "../../../i18n";
import { PeopleChoice } from "../../team";
import { HiddenStops } from "../HiddenStops";

type WalkersProps = {
  assigneeIds: string[];
  routes: PlannedRoute[];
  pins: readonly Pin[];
  name: string;
  onChange(assigneeIds: string[]): void;
};

/** Who the doors are shared among, and which of theirs each cannot see. */
export function Walkers(props: WalkersProps): ReactNode {
  const { assigneeIds, routes, pins } = props;
  const pinsOf = (assigneeId: string): Pin[] => {
    const theirs = routes.filter((route) => route.assigneeId === assigneeId);
    return intersectionBy(
      pins,
      theirs.flatMap(({ stops }) => stops),
      ({ id }) => id,
    );
  };
  return (
    <>
      <PeopleChoice
        label={t("routes.assignTo")}
        hint={t("routes.shareHint")}
        values={assigneeIds}
        onChange={props.onChange}
      />
      {assigneeIds.map((id) => (
        <HiddenStops
          key={id}
          assigneeId={id}
          pins={pinsOf(id)}
          name={props.name}
        />
      ))}
    </>
  );
}
