import { fileKindSchema } from "@hailstep/domain";
import { guessPlan, sheetOf } from "@hailstep/file-formats";
import type { ReactNode } from "react";
import { Choice } from "..";
import { t } from "../../i18n";
import { correctPlan } from "../../stores/Imports";
import type { Draft } from "../../stores/Imports";

type PlanChoicesProps = { draft: Draft };

export function PlanChoices({ draft }: PlanChoicesProps): ReactNode {
  const { file, sheets, plan } = draft;
  return (
    <>
      {sheets.length > 1 && (
        <Choice
          label={t("addresses.preview.sheet")}
          options={sheets.map(({ name }) => ({ value: name, label: name }))}
          value={plan.sheet}
          onChange={(sheet) =>
            correctPlan(guessPlan(file.name, sheetOf(sheets, { sheet })))
          }
        />
      )}
      <Choice
        label={t("addresses.preview.kind")}
        hint={t(`addresses.kindHint.${plan.kind}`)}
        options={fileKindSchema.options.map((value) => ({
          value,
          label: t(`addresses.kind.${value}`),
        }))}
        value={plan.kind}
        onChange={(kind) => correctPlan({ kind })}
      />
      {plan.kind === "leads" && (
        <Choice
          label={t("addresses.preview.status")}
          options={(["new", "interested", "customer"] as const).map(
            (value) => ({ value, label: t(`common.status.${value}`) }),
          )}
          value={plan.status}
          onChange={(status) => correctPlan({ status })}
        />
      )}
    </>
  );
}
