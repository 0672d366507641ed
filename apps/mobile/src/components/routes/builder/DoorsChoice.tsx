import { MAX_PLANNED, MAX_STOPS, RESTING_DAYS } from "@hailstep/domain";
import type { ReactNode } from "react";
import { Callout, Choice, SwitchRow } from "../..";
import type { DoorChoice } from "../../../hooks/routes";
import { t } from "../../../i18n";
import { formatCount } from "../../../lib/Format";

const COUNTS = [20, 40, MAX_STOPS, 120, 240, 600];

type DoorsChoiceProps = { choice: DoorChoice };

export function DoorsChoice({ choice }: DoorsChoiceProps): ReactNode {
  const { total, best, setBest } = choice;
  const most = Math.min(total, MAX_PLANNED);
  const hint = t("routes.best.hint", { days: RESTING_DAYS });
  const limits = { total: formatCount(total), most: formatCount(most) };
  return (
    <>
      {total > most ? (
        <Callout text={`${t("routes.best.tooMany", limits)} ${hint}`} />
      ) : (
        <SwitchRow
          label={t("routes.best.label")}
          hint={hint}
          value={best !== null}
          onChange={(isOn) => setBest(isOn ? Math.min(total, MAX_STOPS) : null)}
        />
      )}
      {choice.lacksScores && <Callout text={t("routes.best.noScores")} />}
      {best !== null && COUNTS.some((count) => count < most) && (
        <Choice<number>
          label={t("routes.best.count")}
          value={best}
          options={[...COUNTS.filter((count) => count < most), most].map(
            (value) => ({ value, label: formatCount(value) }),
          )}
          onChange={setBest}
        />
      )}
    </>
  );
}
