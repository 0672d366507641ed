import { coverageOf, outlineOf } from "@hailstep/domain";
import type { Territory } from "@hailstep/domain";
import { boxAround } from "@hailstep/geo";
import { useCallback, useMemo, useState } from "react";
import type { ReactNode } from "react";
import {
  Button,
  Callout,
  EmptyState,
  JobProgress,
  List,
  OnceFetched,
  Screen,
  SearchBox,
  Stack,
  Text,
} from "../components";
import { TerritoryRow } from "../components/territories/TerritoryRow";
import { Space } from "../constants";
import { useJob, useRows, useSyncStatus, useTeam } from "../hooks";
import { t } from "../i18n";
import { FEW, matches } from "../lib/Search";
import { MapCanvas } from "../map";
import type { MapShape } from "../map";
import type { ScreenProps } from "../navigation/Routes";

const BY_NAME = new Intl.Collator("en", { numeric: true });
/** A phone's map slows down with more outlines than this. */
const MAX_DRAWN = 200;

function shapeOf(territory: Territory): MapShape {
  const { id, colour } = territory;
  return { id, area: outlineOf(territory), colour, fillOpacity: 0.2, width: 2 };
}

export function TerritoriesScreen({
  navigation,
  route,
}: ScreenProps<"Territories">): ReactNode {
  const { rows, isLoading } = useRows("territories");
  const { rows: totals } = useRows("cellTotals");
  const isOffline = useSyncStatus().connection === "offline";
  const { nameOf } = useTeam();
  const [typed, setTyped] = useState("");
  const job = useJob(route.params?.jobId);
  const shapes = useMemo(() => rows.slice(0, MAX_DRAWN).map(shapeOf), [rows]);
  const coverage = useMemo(() => coverageOf(totals), [totals]);
  const sorted = useMemo(
    () => [...rows].sort((a, b) => BY_NAME.compare(a.name, b.name)),
    [rows],
  );

  const repsOf = ({ repIds }: Territory): string =>
    repIds.map(nameOf).join(", ");
  const found = sorted.filter((row) => matches(typed, row.name, repsOf(row)));
  const isSearchable = typed !== "" || rows.length > FEW;
  const isMoving = job !== undefined && job.state !== "done";
  const moving = (
    <JobProgress
      label={t("territories.movingPins")}
      job={job}
      remedy={t("territories.pinsNotMoved")}
    />
  );
  const open = useCallback(
    (territoryId?: string): void =>
      navigation.navigate("Territory", { territoryId }),
    [navigation],
  );
  const footer = (
    <>
      {isOffline && <Callout tone="caution" text={t("territories.offline")} />}
      <Button
        icon="vector-polygon"
        label={t("territories.draw")}
        onPress={open}
      />
    </>
  );

  if (rows.length === 0) {
    return (
      <Screen footer={footer}>
        {moving}
        <OnceFetched table="territories" isLoading={isLoading}>
          <EmptyState
            title={t("territories.none")}
            message={t("territories.noneHint")}
          />
        </OnceFetched>
      </Screen>
    );
  }
  const header = (
    <>
      {(isSearchable || isMoving) && (
        <Stack gap="m" style={{ padding: Space.l }}>
          {moving}
          {isSearchable && (
            <SearchBox
              label={t("territories.search")}
              value={typed}
              onChange={setTyped}
            />
          )}
        </Stack>
      )}
      {typed === "" && (
        <MapCanvas
          height={220}
          movable={false}
          fit={boxAround(found.map(({ bounds }) => bounds))}
          shapes={shapes}
          onPress={({ shapeIds: [id] }) => id && open(id)}
        />
      )}
    </>
  );
  return (
    <Screen scrolls={false} footer={footer}>
      <List
        data={found}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <Text centred colour="muted">
            {t("territories.noneFound")}
          </Text>
        }
        renderItem={({ item }) => (
          <TerritoryRow
            territory={item}
            reps={repsOf(item)}
            {...coverage.get(item.id)}
            onOpen={open}
          />
        )}
      />
    </Screen>
  );
}
