import type { Import } from "@hailstep/domain";
import { useIsFocused } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import {
  Button,
  Callout,
  EmptyState,
  FromServer,
  ListGroup,
  ListRow,
  Row,
  Screen,
  Section,
} from "../components";
import type { IconName } from "../components";
import { FileSources } from "../components/addresses/FileSources";
import { ImportTag } from "../components/addresses/ImportTag";
import { useCallQuery, useMember } from "../hooks";
import { useImporting } from "../hooks/addresses/useImporting";
import { t } from "../i18n";
import { describeImportError } from "../lib/addresses/Reading";
import { amountOf, importName } from "../lib/addresses/Wording";
import { formatDate } from "../lib/Format";
import type { ScreenProps } from "../navigation/Routes";

const ICONS: Record<Import["kind"], IconName> = {
  addresses: "home-group",
  leads: "account-multiple-outline",
  doNotKnock: "hand-back-left-outline",
  boundaries: "vector-polygon",
  houses: "map-marker-multiple-outline",
};

export function ImportsScreen({
  navigation,
}: ScreenProps<"Imports">): ReactNode {
  const { workspaceId } = useMember();
  const list = useCallQuery(
    "listImports",
    { workspaceId },
    { enabled: useIsFocused(), staleTime: 0 },
  );
  const picking = useMutation({
    mutationFn: useImporting().pick,
    onSuccess: (isPicked) => isPicked && navigation.navigate("ImportPreview"),
  });
  return (
    <Screen
      footer={
        <>
          {picking.error && (
            <Callout tone="bad" text={describeImportError(picking.error)} />
          )}
          <Button
            icon="file-upload-outline"
            label={t("addresses.imports.pick")}
            busy={picking.isPending}
            onPress={picking.mutate}
          />
        </>
      }
    >
      <FromServer query={list}>
        {({ imports }) =>
          imports.length === 0 ? (
            <EmptyState
              title={t("addresses.imports.none")}
              message={t("addresses.imports.noneHint")}
            />
          ) : (
            <Section title={t("addresses.imports.past")}>
              <ListGroup>
                {imports.map((record) => (
                  <ListRow
                    key={record.id}
                    icon={ICONS[record.kind]}
                    title={importName(record)}
                    detail={`${amountOf(record.kind, record.counts.added)} · ${formatDate(record.createdAt)}`}
                    onPress={() =>
                      navigation.navigate("Import", { importId: record.id })
                    }
                  >
                    {record.state !== "done" && (
                      <Row>
                        <ImportTag record={record} />
                      </Row>
                    )}
                  </ListRow>
                ))}
              </ListGroup>
            </Section>
          )
        }
      </FromServer>
      <FileSources />
    </Screen>
  );
}
