import type { Import } from "@hailstep/domain";
import { skippedCsv, unplacedCsv } from "@hailstep/file-formats";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import type { ReactNode } from "react";
import {
  Button,
  FromServer,
  IconButton,
  ListGroup,
  ListRow,
  Section,
} from "..";
import { useServices } from "../../hooks";
import { useImportReport } from "../../hooks/addresses/useImport";
import { t } from "../../i18n";
import { fileNamePart } from "../../lib/sharing/Services";
import { toastError } from "../../stores";

const ROWS_AT_A_TIME = 20;

type ReportPartProps<Row> = {
  part: "unplaced" | "skipped";
  fileName: string;
  rows: Row[];
  /** Whether every row is here yet, to download. */
  isWhole: boolean;
  csv(rows: NoInfer<Row>[]): string;
  children(row: Row): ReactNode;
};

function ReportPart<Row>(props: ReportPartProps<Row>): ReactNode {
  const { part, rows } = props;
  const { share } = useServices();
  const [shown, setShown] = useState(ROWS_AT_A_TIME);
  if (rows.length === 0) return null;

  const name = `${fileNamePart(props.fileName.replace(/\.\w+$/, ""))}-${part}.csv`;
  const download = (
    <IconButton
      icon="download"
      label={t(`addresses.import.download.${part}`)}
      disabled={!props.isWhole}
      onPress={() =>
        share({ name, mimeType: "text/csv", text: props.csv(rows) }).catch(
          toastError,
        )
      }
    />
  );
  return (
    <Section title={t(`addresses.import.${part}`)} aside={download}>
      <ListGroup>{rows.slice(0, shown).map(props.children)}</ListGroup>
      {rows.length > shown && (
        <Button
          kind="plain"
          label={t("addresses.import.more")}
          onPress={() => setShown(shown + ROWS_AT_A_TIME * 5)}
        />
      )}
    </Section>
  );
}

type ImportReportProps = { record: Import };

/** The rows to place by hand, and each skipped row with its line and reason. */
export function ImportReport({ record }: ImportReportProps): ReactNode {
  const navigation = useNavigation();
  const { query, isWhole } = useImportReport(record);
  const shared = { fileName: record.name, isWhole };
  return (
    <FromServer query={query}>
      {({ unplaced, skipped }) => (
        <>
          <ReportPart
            {...shared}
            part="unplaced"
            rows={unplaced}
            csv={unplacedCsv}
          >
            {({ part, line, address, name }) => (
              <ListRow
                key={line}
                icon="map-marker-question-outline"
                title={address ?? ""}
                detail={[t("addresses.import.line", { line }), name]
                  .filter(Boolean)
                  .join(" · ")}
                onPress={() =>
                  navigation.navigate("PlaceLead", {
                    importId: record.id,
                    part,
                    line,
                  })
                }
              />
            )}
          </ReportPart>
          <ReportPart
            {...shared}
            part="skipped"
            rows={skipped}
            csv={(rows) =>
              skippedCsv(rows, (reason) => t(`addresses.skip.${reason}`))
            }
          >
            {({ line, reason }) => (
              <ListRow
                key={line}
                title={t("addresses.import.line", { line })}
                detail={t(`addresses.skip.${reason}`)}
              />
            )}
          </ReportPart>
        </>
      )}
    </FromServer>
  );
}
