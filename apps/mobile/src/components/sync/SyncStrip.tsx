import { useNavigation, useRoute } from "@react-navigation/native";
import { useContext } from "react";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Icon, Row, Tag, Text, Touchable } from "..";
import { Space } from "../../constants";
import { usePalette, useSyncSummary } from "../../hooks";
import { ReplicaContext } from "../../hooks/sync/useReplica";
import { t } from "../../i18n";

function Strip(): ReactNode {
  const navigation = useNavigation();
  const palette = usePalette();
  const { state, icon, tone, headline, failed } = useSyncSummary();

  // While all is well it keeps one height, so that no save shifts the screen.
  if (tone === "good" || tone === "chalk") {
    return (
      <Row style={[styles.quiet, { backgroundColor: palette.slate }]}>
        <Icon name={icon} colour="onSlateMuted" size={16} />
        <Text fill variant="caption" colour="onSlateMuted" numberOfLines={1}>
          {headline}
        </Text>
      </Row>
    );
  }
  return (
    <Touchable
      aria-live="polite"
      accessibilityHint={t("sync.open")}
      style={[styles.banner, { backgroundColor: palette[`${tone}Tint`] }]}
      onPress={() => navigation.navigate("Sync")}
    >
      <Icon name={icon} colour={tone} size={20} />
      <Text fill variant="label">
        {headline}
      </Text>
      {failed > 0 && state !== "failed" && (
        <Tag tone="bad" label={t("sync.failedCount", { count: failed })} />
      )}
      <Icon name="chevron-right" colour={tone} />
    </Touchable>
  );
}

/** Goes under every header. It shows nothing while no workspace is open. */
export function SyncStrip(): ReactNode {
  const isOpen = useContext(ReplicaContext) !== null;
  const { name } = useRoute();
  return isOpen && name !== "Sync" ? <Strip /> : null;
}

const styles = StyleSheet.create({
  quiet: { paddingHorizontal: Space.l, paddingBottom: Space.xs },
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: Space.s,
    paddingHorizontal: Space.l,
    paddingVertical: Space.xs,
  },
});
