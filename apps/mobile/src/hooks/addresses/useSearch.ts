import { cellToken, housesOf, parseCoordinates } from "@hailstep/domain";
import { latLngSchema } from "@hailstep/geo";
import type { LatLng } from "@hailstep/geo";
import type { UseQueryResult } from "@tanstack/react-query";
import { useDeferredValue, useMemo } from "react";
import { doorSearch, resultsOf } from "../../lib/addresses/Search";
import type { Results } from "../../lib/addresses/Search";
import { useFollow, useMember, useRows } from "../sync";
import { useCallQuery } from "../useCall";
import { useSettled } from "../useSettled";

const TYPING_PAUSE_MS = 500;
const MIN_ASKED_LENGTH = 3;

/** With a signal, fetches the places where the server knows of more matches. */
function useFetchMatches(typed: string): {
  asking: UseQueryResult;
  isFetching: boolean;
} {
  const { workspaceId } = useMember();
  const wanted = typed.length >= MIN_ASKED_LENGTH ? typed.slice(0, 100) : "";
  const text = useSettled(wanted, TYPING_PAUSE_MS);
  const asking = useCallQuery(
    "searchDoors",
    { workspaceId, text },
    { enabled: text !== "" },
  );
  const { data, isLoading } = asking;
  useFollow(["addressCells"], data?.blocks.map(cellToken) ?? []);
  useFollow(["pins"], data?.cells.map(cellToken) ?? []);
  return { asking, isFetching: isLoading || text !== wanted };
}

type Search = Results & {
  point: LatLng | undefined;
  isSearching: boolean;
  /** The question to the server, which may have failed. */
  asking: UseQueryResult;
};

/** What the device holds that matches a query. */
export function useSearch(typed: string): Search {
  const query = useDeferredValue(typed);
  const point = latLngSchema.safeParse(parseCoordinates(query)).data;
  const { asking, isFetching } = useFetchMatches(point ? "" : query);
  const pins = useRows("pins");
  const book = useRows("addressCells");
  const findPins = useMemo(() => doorSearch(pins.rows), [pins.rows]);
  const findHouses = useMemo(
    () => doorSearch(book.rows.flatMap(housesOf)),
    [book.rows],
  );
  const results = useMemo(
    () =>
      resultsOf(query, pins.rows, {
        pins: findPins(query),
        houses: findHouses(query),
      }),
    [query, pins.rows, findPins, findHouses],
  );
  const isSearching = isFetching || pins.isLoading || book.isLoading;
  return { ...results, point, isSearching, asking };
}
