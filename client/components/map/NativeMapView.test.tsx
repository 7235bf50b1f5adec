import { act, fireEvent, render, screen } from "@testing-library/react-native";
import type { ReactElement, Ref } from "react";
import { Text } from "react-native";

import { NativeMapView } from "@/components/map/NativeMapView";
import { DARK_MAP_STYLE } from "@/constants/mapStyles";
import { DARK_THEME, ThemeContext } from "@/hooks/useTheme";
import type { MapMarker, MapViewProps } from "@/services/types";

const mockHandle = { animateToRegion: jest.fn(), coordinateForPoint: jest.fn(), redraw: jest.fn() };

jest.mock("react-native-maps", () => {
  const { useImperativeHandle } = jest.requireActual("react");
  const { View } = jest.requireActual("react-native");
  function createFakeView(testID: string) {
    return function FakeView({ ref, ...props }: { ref: Ref<unknown> }) {
      useImperativeHandle(ref, () => mockHandle);
      return <View testID={testID} {...props} />;
    };
  }
  return {
    __esModule: true,
    default: createFakeView("nativeMap"),
    Marker: createFakeView("marker"),
    Polyline: createFakeView("route"),
  };
});

const ORIGIN = { lat: 34, lng: 71.5 };
const DESTINATION = { lat: 34.01, lng: 71.57 };
const FOCUS_POINTS = [ORIGIN];

function buildMap(props: Partial<MapViewProps>): ReactElement {
  return (
    <ThemeContext value={DARK_THEME}>
      <NativeMapView focusPoints={FOCUS_POINTS} markers={[]} {...props} />
    </ThemeContext>
  );
}

function buildMarkers(position = ORIGIN, label = "bike"): MapMarker[] {
  return [{ id: "driver", position, content: <Text>{label}</Text> }];
}

function renderMeasuredMap(props: Partial<MapViewProps> = {}): void {
  render(buildMap(props));
  fireEvent(screen.getByTestId("map"), "layout", {
    nativeEvent: { layout: { width: 360, height: 400 } },
  });
}

function renderReadyMap(props: Partial<MapViewProps> = {}): void {
  renderMeasuredMap(props);
  fireEvent(screen.getByTestId("nativeMap"), "mapReady");
  act(() => jest.runAllTimers());
  mockHandle.animateToRegion.mockClear();
  mockHandle.redraw.mockClear();
}

function updateMap(props: Partial<MapViewProps>): void {
  screen.rerender(buildMap(props));
  act(() => jest.runAllTimers());
}

async function moveCenter({ lat, lng }: typeof ORIGIN): Promise<void> {
  mockHandle.coordinateForPoint.mockResolvedValue({ latitude: lat, longitude: lng });
  await act(async () => fireEvent(screen.getByTestId("nativeMap"), "regionChangeComplete"));
}

beforeEach(() => void jest.useFakeTimers());

it("sets no padding before the native map is ready", () => {
  renderMeasuredMap();

  expect(screen.getByTestId("nativeMap").props.mapPadding).toBeUndefined();
});

it("uses the dark style in the dark theme", () => {
  renderReadyMap();

  expect(screen.getByTestId("nativeMap")).toHaveProp("customMapStyle", DARK_MAP_STYLE);
});

it("moves the camera to new focus points", () => {
  renderReadyMap();

  updateMap({ focusPoints: [DESTINATION] });

  expect(mockHandle.animateToRegion.mock.lastCall[0]).toMatchObject({
    latitude: 34.01,
    longitude: 71.57,
  });
});

it("draws the route", () => {
  renderReadyMap({ route: [ORIGIN, DESTINATION] });

  expect(screen.getByTestId("route")).toHaveProp("coordinates", [
    { latitude: 34, longitude: 71.5 },
    { latitude: 34.01, longitude: 71.57 },
  ]);
});

it.each([
  ["ignores the fitted centre", [ORIGIN], []],
  ["reports the user's move", [DESTINATION], [DESTINATION]],
  ["reports a move back to the fitted centre", [DESTINATION, ORIGIN], [DESTINATION, ORIGIN]],
])("%s", async (_, centers, expected) => {
  const onCenterChange = jest.fn();
  renderReadyMap({ onCenterChange });

  for (const center of centers) await moveCenter(center);

  expect(onCenterChange.mock.calls.flat()).toEqual(expected);
});

describe("a marker with a new position", () => {
  beforeEach(() => {
    renderReadyMap({ markers: buildMarkers() });
    updateMap({ markers: buildMarkers(DESTINATION) });
  });

  it("glides to it", () => {
    expect(screen.getByTestId("marker")).toHaveProp("coordinate", {
      latitude: 34.01,
      longitude: 71.57,
    });
  });

  it("is not rasterised again", () => {
    expect(mockHandle.redraw).not.toHaveBeenCalled();
  });

  it("does not move the camera", () => {
    expect(mockHandle.animateToRegion).not.toHaveBeenCalled();
  });
});

it("rasterises a marker whose content changes", () => {
  renderReadyMap({ markers: buildMarkers() });

  updateMap({ markers: buildMarkers(ORIGIN, "car") });

  expect(mockHandle.redraw).toHaveBeenCalled();
});
