import { sheetOf } from "@hailstep/file-formats";
import type { Survey } from "@hailstep/file-formats";
import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import type { ReactNode } from "react";
import { Button, Callout, Screen } from "../components";
import { ColumnChoices } from "../components/addresses/ColumnChoices";
import { PlanChoices } from "../components/addresses/PlanChoices";
import { SurveySummary } from "../components/addresses/SurveySummary";
import { useImporting } from "../hooks/addresses/useImporting";
import { useSurvey } from "../hooks/addresses/useSurvey";
import { t } from "../i18n";
import { amountOf } from "../lib/addresses/Wording";
import { describeError } from "../lib/Failure";
import type { ScreenProps } from "../navigation/Routes";
import { correctPlan, useImports } from "../stores/Imports";
import type { Draft } from "../stores/Imports";

type PreviewProps = ScreenProps<"ImportPreview"> & { draft: Draft };

function Preview({ draft, navigation }: PreviewProps): ReactNode {
  const { file, sheets, plan } = draft;
  const surveying = useSurvey(draft);
  const { survey } = surveying;
  const { start } = useImporting();
  const starting = useMutation({
    mutationFn: (read: Survey) => start(draft, read),
    onSuccess: (importId) => navigation.replace("Import", { importId }),
  });
  const amount = survey ? amountOf(plan.kind, survey.usable) : "";
  return (
    <Screen
      footer={
        <>
          {starting.error && (
            <Callout tone="bad" text={describeError(starting.error)} />
          )}
          <Button
            label={t("addresses.preview.start", { amount }).trim()}
            disabled={!survey?.usable}
            busy={starting.isPending}
            onPress={() => survey && starting.mutate(survey)}
          />
        </>
      }
    >
      <SurveySummary {...surveying} fileName={file.name} kind={plan.kind} />
      {plan.kind !== "boundaries" && (plan.area || survey?.bounds) && (
        <Button
          kind="secondary"
          icon="vector-polygon"
          label={t(plan.area ? "addresses.area.whole" : "addresses.area.title")}
          onPress={() =>
            plan.area
              ? correctPlan({ area: null })
              : navigation.navigate("ImportArea")
          }
        />
      )}
      <PlanChoices draft={draft} />
      <ColumnChoices table={sheetOf(sheets, plan)} plan={plan} />
    </Screen>
  );
}

export function ImportPreviewScreen(
  props: ScreenProps<"ImportPreview">,
): ReactNode {
  const draft = useImports((imports) => imports.draft);
  // A file that is held whole takes tens of megabytes.
  useEffect(() => () => useImports.setState({ draft: null }), []);
  return draft && <Preview {...props} draft={draft} />;
}
