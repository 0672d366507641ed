import type { Import } from "@hailstep/domain";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { Button, Callout, FromServer, Screen } from "../components";
import { ImportReport } from "../components/addresses/ImportReport";
import { ImportSummary } from "../components/addresses/ImportSummary";
import { useCallMutation, useMember } from "../hooks";
import { useImport } from "../hooks/addresses/useImport";
import { useImporting } from "../hooks/addresses/useImporting";
import { useShowOnMap } from "../hooks/map";
import { t } from "../i18n";
import { describeImportError } from "../lib/addresses/Reading";
import type { ScreenProps } from "../navigation/Routes";
import { confirm, toast, toastError } from "../stores";
import { useImports } from "../stores/Imports";

type TakeBackProps = { record: Import };

function TakeBack({ record }: TakeBackProps): ReactNode {
  const { workspaceId } = useMember();
  const taking = useCallMutation("takeImportBack", {
    refreshes: ["readImport"],
  });

  async function ask(): Promise<void> {
    const isWanted = await confirm({
      title: t("addresses.takeBack.question"),
      message: t(`addresses.takeBack.${record.kind}`),
      action: t("addresses.takeBack.action"),
      destructive: true,
    });
    if (isWanted)
      await taking.mutateAsync({ workspaceId, importId: record.id });
  }

  if (record.state === "takingBack" || record.state === "takenBack")
    return null;
  return (
    <Button
      kind="destructive"
      icon="undo"
      label={t("addresses.takeBack.title")}
      busy={taking.isPending}
      onPress={() => ask().catch(toastError)}
    />
  );
}

/** What to do after an import that has not yet given pins to knock. */
function adviceOn({ state, kind, counts }: Import): string | undefined {
  if (state !== "done") return;
  if (counts.unplaced > 0) return t("addresses.import.next.unplaced");
  if (kind === "addresses") return t("addresses.import.next.addresses");
}

export function ImportScreen({ route }: ScreenProps<"Import">): ReactNode {
  const { importId } = route.params;
  const showOnMap = useShowOnMap();
  const { query, job } = useImport(importId);
  const sending = useImports(({ sendings }) => sendings[importId]);
  const resuming = useMutation({
    mutationFn: useImporting().resume,
    onError: (error) => toast(describeImportError(error)),
  });

  function mainAction(record: Import): ReactNode {
    const { state, bounds } = record;
    if (state === "sending" && (!sending || sending.failure)) {
      return (
        <Button
          label={t("common.continue")}
          busy={resuming.isPending}
          onPress={() => resuming.mutate(record)}
        />
      );
    }
    if (state !== "done" || !bounds) return null;
    return (
      <Button
        icon="map-outline"
        label={t("addresses.import.show")}
        onPress={() => showOnMap(bounds)}
      />
    );
  }

  return (
    <Screen footer={query.data && mainAction(query.data)}>
      <FromServer query={query}>
        {(record) => (
          <>
            <ImportSummary record={record} job={job} sending={sending} />
            <Callout tone="chalk" text={adviceOn(record)} />
            {record.state === "done" &&
              record.counts.skipped + record.counts.unplaced > 0 && (
                <ImportReport record={record} />
              )}
            <TakeBack record={record} />
          </>
        )}
      </FromServer>
    </Screen>
  );
}
