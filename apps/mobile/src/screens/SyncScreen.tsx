import { Holdups, hasFailed } from "@hailstep/sync";
import type { PendingChange } from "@hailstep/sync";
import { useMutation } from "@tanstack/react-query";
import { groupBy } from "es-toolkit";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Button, List, Screen, Section, Stack, Text } from "../components";
import { QueuedPhotos } from "../components/photos";
import { ChangeRow, SyncPanel } from "../components/sync";
import { Space } from "../constants";
import { useReplica, useSyncStatus, useSyncSummary } from "../hooks";
import { usePhotoActions } from "../hooks/photos";
import { t } from "../i18n";
import { formatCount } from "../lib/Format";
import { toastError } from "../stores";

type Group = "failed" | "held" | "notices" | "waiting";
type Item =
  { id: Group; count: number } | { id: string; change: PendingChange };

function itemsOf(id: Group, changes: readonly PendingChange[] = []): Item[] {
  const rows = changes.map((change) => ({ id: change.id, change }));
  return rows.length > 0 ? [{ id, count: rows.length }, ...rows] : [];
}

function renderItem({ item }: { item: Item }): ReactElement {
  if ("change" in item) return <ChangeRow change={item.change} />;
  return (
    <Stack style={styles.heading}>
      <Section
        title={t(`sync.groups.${item.id}`)}
        aside={<Text variant="strong">{formatCount(item.count)}</Text>}
      />
    </Stack>
  );
}

export function SyncScreen(): ReactNode {
  const replica = useReplica();
  const photos = usePhotoActions();
  const { unsent, notices } = useSyncStatus();
  const summary = useSyncSummary();
  const holdups = new Holdups();
  const { failed, held, waiting } = groupBy(unsent, (change): Group => {
    if (!hasFailed(change)) {
      return holdups.holds(change.dependencies) ? "held" : "waiting";
    }
    holdups.add(change.dependencies);
    return "failed";
  });
  const retryAll = useMutation({
    async mutationFn() {
      await replica.retry();
      photos.retry();
    },
    onError: toastError,
  });
  const hasWork = unsent.length + summary.failed > 0;

  return (
    <Screen
      scrolls={false}
      footer={
        summary.state !== "signed_out" && (
          <Button
            icon="sync"
            label={t(hasWork ? "sync.retryAll" : "sync.now")}
            busy={retryAll.isPending}
            onPress={retryAll.mutate}
          />
        )
      }
    >
      <List
        data={[
          ...itemsOf("failed", failed),
          ...itemsOf("held", held),
          ...itemsOf("notices", notices),
          ...itemsOf("waiting", waiting),
        ]}
        keyExtractor={({ id }) => id}
        getItemType={(item) => ("change" in item ? "change" : "heading")}
        renderItem={renderItem}
        ListHeaderComponent={
          <Stack style={styles.margins}>
            <SyncPanel />
          </Stack>
        }
        ListFooterComponent={
          <Stack style={styles.margins}>
            <QueuedPhotos />
          </Stack>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  margins: { padding: Space.l },
  heading: { paddingHorizontal: Space.l, paddingVertical: Space.s },
});
