import { housePinId } from "@hailstep/domain";
import type { Door, Pin } from "@hailstep/domain";
import { boundsAround } from "@hailstep/geo";
import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { v4 as uuid } from "uuid";
import { IconButton, List, ListRow, ListSetback, Loading, NotLoaded } from "..";
import { useSave, useSyncStatus } from "../../hooks";
import { useSearch } from "../../hooks/addresses/useSearch";
import { useShowOnMap } from "../../hooks/map";
import { t } from "../../i18n";
import { setbackOf } from "../../lib/Failure";
import { formatDoor } from "../../lib/Format";
import { PinRow } from "../../map";
import { toastError } from "../../stores";
import { NoDoorFound } from "./NoDoorFound";

/** Shows a roof with its neighbours. */
const AROUND_MILES = 0.025;

type PlaceRowProps = { door: Door };

/** A house that has no pin, or pasted coordinates. */
function PlaceRow({ door }: PlaceRowProps): ReactNode {
  const navigation = useNavigation();
  const save = useSave();
  const showOnMap = useShowOnMap();
  const { address } = door;
  const pinning = useMutation({
    async mutationFn() {
      const pinId = address ? housePinId({ ...door, address }) : uuid();
      await save("dropPin", { ...door, pinId });
      navigation.navigate("Pin", { pinId });
    },
    onError: toastError,
  });
  return (
    <ListRow
      icon={address ? "home-outline" : "crosshairs-gps"}
      title={formatDoor(door)}
      detail={t(`addresses.search.${address ? "house" : "coordinates"}`)}
      actions={
        <IconButton
          icon="map-marker-plus-outline"
          label={t("addresses.search.pin", { place: formatDoor(door) })}
          disabled={pinning.isPending}
          onPress={pinning.mutate}
        />
      }
      onPress={() => showOnMap(boundsAround(door, AROUND_MILES))}
    />
  );
}

type SearchResultsProps = { query: string };

export function SearchResults({ query }: SearchResultsProps): ReactNode {
  const navigation = useNavigation();
  const isOffline = useSyncStatus().connection === "offline";
  const { pins, houses, point, isSearching, asking } = useSearch(query);
  const found: (Pin | Door)[] = point
    ? [{ ...point, address: null }]
    : [...pins, ...houses];
  const setback = isOffline || isSearching ? undefined : setbackOf(asking);
  if (found.length === 0) {
    if (setback) return <NotLoaded setback={setback} />;
    return isSearching ? (
      <Loading />
    ) : (
      <NoDoorFound query={query} isOffline={isOffline} />
    );
  }
  return (
    <List
      data={found}
      ListHeaderComponent={
        <ListSetback setback={setback} text={t("addresses.search.phoneOnly")} />
      }
      keyExtractor={(door) =>
        "id" in door ? door.id : `${door.lat},${door.lng},${door.address}`
      }
      renderItem={({ item }) =>
        "id" in item ? (
          <PinRow
            pin={item}
            onPress={() => navigation.navigate("Pin", { pinId: item.id })}
          />
        ) : (
          <PlaceRow door={item} />
        )
      }
    />
  );
}
