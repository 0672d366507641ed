import { boundsAround, boxArea } from "@hailstep/geo";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { range } from "es-toolkit";
import MapView, { Marker, Polygon } from "react-native-maps";
import { mapServices } from "../../device/Map";
import { ServicesContext } from "../../hooks";
import { MapCanvas } from "../MapCanvas";

jest.mock("react-native-maps", () => ({
  __esModule: true,
  PROVIDER_GOOGLE: "google",
  default: class extends require("react").Component {
    animateToRegion = jest.fn();
    render = () => this.props.children;
  },
  Marker: jest.fn(({ children }) => children),
  Polygon: () => null,
  Polyline: () => null,
  Circle: () => null,
}));

const ROOF = { lat: 35.46756012345, lng: -97.51642812345 };
const coordinate = { latitude: ROOF.lat, longitude: ROOF.lng };
const marker = (id, look = { kind: "pin", mark: "new" }) => ({
  ...ROOF,
  id: String(id),
  label: "Sample",
  look,
});

const canvas = (props) => (
  <ServicesContext value={mapServices}>
    <MapCanvas fit={boundsAround(ROOF, 0.1)} {...props} />
  </ServicesContext>
);
function draw(props) {
  render(canvas(props));
  const layout = { width: 360, height: 460 };
  fireEvent(screen.root, "layout", { nativeEvent: { layout } });
}
const map = () => screen.UNSAFE_getByType(MapView);
const drawn = (type) => screen.UNSAFE_getAllByType(type).map((it) => it.props);

beforeEach(() => jest.useFakeTimers());

test("it shows Google's imagery with street names, north up, and moves once ready", () => {
  draw();
  expect(map().props).toMatchObject({
    provider: "google",
    mapType: "hybrid",
    rotateEnabled: false,
    toolbarEnabled: false,
    moveOnMarkerPress: false,
  });
  screen.rerender(canvas({ fit: boundsAround({ lat: 33, lng: -96 }, 1) }));
  const { animateToRegion } = map().instance;
  expect(animateToRegion).not.toHaveBeenCalled();
  act(() => map().props.onMapReady());
  expect(animateToRegion.mock.lastCall[0].latitude).toBeCloseTo(33);
});

test("a long press, a marker's press and a drag each report once, at full precision", () => {
  const on = {
    onLongPress: jest.fn(),
    onPress: jest.fn(),
    onDragEnd: jest.fn(),
  };
  draw({ ...on, markers: [{ ...marker("a"), draggable: true }] });
  const event = { nativeEvent: { coordinate, action: "marker-press" } };
  map().props.onLongPress(event);
  map().props.onMarkerPress(event);
  map().props.onPress(event);
  drawn(Marker)[0].onDragEnd(event);
  expect(on.onLongPress.mock.calls).toEqual([[ROOF]]);
  expect(on.onPress.mock.calls).toMatchObject([[{ markerIds: ["a"] }]]);
  expect(on.onDragEnd.mock.calls).toEqual([["a", ROOF]]);
});

test("F19: the surface never gets more than 300 markers", () => {
  draw({
    markers: range(598).map((id) => marker(id)),
    position: { ...ROOF, accuracy: 5 },
  });
  expect(drawn(Marker)).toHaveLength(300);
});

test("a changed status redraws one marker, from a bundled image", () => {
  const markers = (mark) =>
    range(50).map((id) => marker(id, { kind: "pin", mark: id ? "new" : mark }));
  draw({ markers: markers("new") });
  Marker.mockClear();
  screen.rerender(canvas({ markers: markers("no_answer") }));
  expect(Marker).toHaveBeenCalledTimes(1);
  const [{ icon, children }] = Marker.mock.lastCall;
  expect(icon).toBeTruthy();
  expect(children).toBeUndefined();
});

test("a cluster's view is tracked only until painted, and again when its count changes", () => {
  const cluster = (text) => ({
    markers: [marker("c", { kind: "label", text, colour: "#222B3A" })],
  });
  draw(cluster("12"));
  act(() => jest.advanceTimersByTime(1000));
  expect(drawn(Marker)).toMatchObject([{ tracksViewChanges: false }]);
  screen.rerender(canvas(cluster("13")));
  expect(drawn(Marker)).toMatchObject([{ tracksViewChanges: true }]);
  expect(screen.getByText("13")).toBeTruthy();
});

test("a polygon takes no taps, and is made anew when its hole moves", () => {
  const ring = (miles) => boxArea(boundsAround(ROOF, miles)).coordinates[0];
  const withHole = (miles) => {
    const area = { type: "Polygon", coordinates: [ring(1), ring(miles)] };
    return {
      shapes: [
        { id: "t", area, colour: "#4333D6", fillOpacity: 0.2, width: 2 },
      ],
    };
  };
  draw(withHole(0.2));
  const first = screen.UNSAFE_getByType(Polygon);
  expect(first.props).toMatchObject({
    tappable: false,
    fillColor: "#4333D633",
  });
  expect(first.props.holes[0]).toHaveLength(5);
  screen.rerender(canvas(withHole(0.3)));
  expect(screen.UNSAFE_getByType(Polygon) === first).toBe(false);
});
