import { fireEvent, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import MapView, { Marker, Polygon, Polyline } from "react-native-maps";
import { renderScreen, settle, showMap } from "@/tests/support/renderScreen";
import { PhoneMap } from "./PhoneMap";

const camera = { kind: "fit", bounds: [18, -34, 19, -33] };
const triangle = [
  [18, -34],
  [19, -34],
  [19, -33],
];
const area = {
  id: "zone",
  rings: [triangle, triangle],
  fill: "#f003",
  stroke: "#f00",
  strokeWidth: 1,
};
const pin = { id: "pin", at: [18.5, -33.9], label: "Pothole", face: <Text>!</Text> };
const coordinate = { longitude: 18.5, latitude: -33.9 };

async function renderMap(props) {
  await renderScreen(() => <PhoneMap camera={camera} {...props} />);
  return showMap({ width: 360, height: 600, bounds: camera.bounds });
}

afterEach(() => jest.restoreAllMocks());

test("an area's further rings are drawn as holes", async () => {
  await renderMap({ areas: [area] });
  expect(screen.UNSAFE_getByType(Polygon).props.holes).toHaveLength(1);
});

test("an area lets taps through to the map", async () => {
  await renderMap({ areas: [area] });
  expect(screen.UNSAFE_getByType(Polygon).props.tappable).toBe(false);
});

test("a later line is drawn over an earlier one", async () => {
  const line = { points: triangle, color: "#00f", width: 4 };
  await renderMap({ lines: [line, line] });
  const [first, second] = screen.UNSAFE_getAllByType(Polyline);
  expect(second.props.zIndex).toBeGreaterThan(first.props.zIndex);
});

test("a tap is reported as longitude and latitude", async () => {
  const onTap = jest.fn();
  fireEvent(await renderMap({ onTap }), "press", { nativeEvent: { coordinate } });
  expect(onTap).toHaveBeenCalledWith([18.5, -33.9]);
});

test("a tap on a pin is no tap on the map", async () => {
  const onTap = jest.fn();
  fireEvent(await renderMap({ onTap }), "press", {
    nativeEvent: { coordinate, action: "marker-press" },
  });
  expect(onTap).not.toHaveBeenCalled();
});

test("a pin stops tracking its face once it is drawn", async () => {
  await renderMap({ pins: [pin] });
  await settle(1000);
  expect(screen.UNSAFE_getByType(Marker).props.tracksViewChanges).toBe(false);
});

test("the camera waits for the map to have a size before it fits", async () => {
  const fit = jest.spyOn(MapView.prototype, "fitToCoordinates");
  await renderScreen(() => <PhoneMap camera={camera} />);
  fireEvent(screen.getByTestId("map"), "mapReady");
  expect(fit).not.toHaveBeenCalled();

  await showMap();

  expect(fit).toHaveBeenCalledTimes(1);
});

test("the viewport leaves out what the insets cover", async () => {
  const onViewportChange = jest.fn();
  await renderMap({ onViewportChange, insets: { top: 150, bottom: 300 } });
  expect(onViewportChange).toHaveBeenCalledWith({
    bounds: [18, -33.5, 19, -33.25],
    width: 360,
    height: 150,
  });
});
