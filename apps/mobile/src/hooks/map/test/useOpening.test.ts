import { renderHook } from "@testing-library/react-native";
import { UNITED_STATES } from "../../../lib/map/Viewport";
import { useMapView } from "../../../stores/MapView";
import { useOpening, useOpeningAsTab } from "../useOpening";

const mockRows = {};
jest.mock("../../sync", () => ({
  useMember: () => ({ isAdmin: true }),
  useRows: (table) => ({ rows: mockRows[table] ?? [] }),
}));
jest.mock("../../pins", () => ({ usePinsIn: () => ({ rows: [] }) }));

const WATCHED = { south: 35, west: -98, north: 36, east: -97 };

test.each([
  ["opens on a first watch area", false, WATCHED],
  ["is not pulled from the storm that it was sent to", true, UNITED_STATES],
])("on its return, the map %s", (_, isSent, opening) => {
  mockRows.watchAreas = [];
  const map = renderHook((sent) => useOpening(null, null, sent));
  mockRows.watchAreas = [{ bounds: WATCHED }];
  map.rerender(isSent);
  map.rerender(false);
  expect(map.result.current).toEqual(opening);
});

test("another map opens on what the tab shows, or on the work while that is still the country", () => {
  mockRows.watchAreas = [{ bounds: WATCHED }];
  function openingAfter(bounds) {
    useMapView.setState({ viewport: { bounds, width: 360, height: 460 } });
    return renderHook(() => useOpeningAsTab(null)).result.current;
  }
  const elsewhere = { ...WATCHED, south: 32, north: 33 };
  expect(openingAfter(elsewhere)).toEqual(elsewhere);
  expect(openingAfter(UNITED_STATES)).toEqual(WATCHED);
});
