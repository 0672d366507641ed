import { exportKindSchema } from "@hailstep/domain";
import type { ExportKind } from "@hailstep/domain";
import type { ReactNode } from "react";
import { JobProgress, ListGroup, ListRow, Screen, Text } from "../components";
import type { IconName } from "../components";
import { useRowExport } from "../hooks/reports/useRowExport";
import { t } from "../i18n";
import type { ScreenProps } from "../navigation/Routes";

const ICONS: Record<ExportKind, IconName> = {
  report: "chart-bar",
  pins: "map-marker-outline",
  visits: "door",
  deals: "handshake-outline",
  contacts: "card-account-details-outline",
  territories: "vector-polygon",
  appointments: "calendar",
};

export function ExportsScreen({
  navigation,
}: ScreenProps<"Exports">): ReactNode {
  const { mutate, isPending, progress } = useRowExport();

  function choose(what: ExportKind): void {
    if (what === "report") navigation.navigate("Reports");
    else if (!isPending) mutate(what);
  }

  return (
    <Screen
      footer={
        isPending && (
          <JobProgress
            label={t("reports.exports.progress")}
            job={{ progress }}
          />
        )
      }
    >
      <Text colour="muted">{t("reports.exports.hint")}</Text>
      <ListGroup>
        {exportKindSchema.options.map((what) => (
          <ListRow
            acts={what !== "report"}
            key={what}
            icon={ICONS[what]}
            title={t(`reports.exports.names.${what}`)}
            detail={t(`reports.exports.details.${what}`)}
            onPress={() => choose(what)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
