import {
  fireEvent,
  render,
  screen,
  waitFor,
} from "@testing-library/react-native";
import { Provider } from "jotai";
import { createRef } from "react";
import { AccessibilityInfo, Platform } from "react-native";

import { createRegion } from "@/libs/map/region";

import { NativeMapMarker, NativeMapView } from "../native-map";
import type { MapHandle } from "../types";

const CENTER = { lat: -25.4, lng: -49.3 };
const mockAnimateToRegion = jest.fn();

jest.mock("react-native-maps", () => {
  const { createElement, useImperativeHandle } = jest.requireActual("react");
  const { View } = jest.requireActual("react-native");
  function MapView({ ref, ...props }: { ref: unknown }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return createElement(View, { testID: "native-map", ...props });
  }
  function Marker(props: object) {
    return createElement(View, { testID: "native-marker", ...props });
  }
  return { __esModule: true, default: MapView, Marker };
});

beforeEach(() => mockAnimateToRegion.mockClear());

function renderMarker({ hasScreenReader }: { hasScreenReader: boolean }): void {
  jest
    .mocked(AccessibilityInfo.isScreenReaderEnabled)
    .mockResolvedValue(hasScreenReader);
  render(
    <Provider>
      <NativeMapMarker
        coordinates={CENTER}
        anchor="bottom"
        accessibilityLabel="Super Ipê"
        zIndex={1}
      >
        {null}
      </NativeMapMarker>
    </Provider>,
  );
}

test("a marker's label is its native title while a screen reader runs", async () => {
  renderMarker({ hasScreenReader: true });

  await waitFor(() =>
    expect(screen.getByTestId("native-marker")).toHaveProp(
      "title",
      "Super Ipê",
    ),
  );
});

test("a marker has no title, and so no callout, without a screen reader", async () => {
  renderMarker({ hasScreenReader: false });

  expect(await screen.findByTestId("native-marker")).not.toHaveProp("title");
});

test("a move that precedes the map's loading runs once it has loaded", () => {
  const mapRef = createRef<MapHandle>();
  render(
    <NativeMapView
      ref={mapRef}
      mapbox={null}
      colorScheme="light"
      initialRegion={createRegion(CENTER, 5)}
    />,
  );
  mapRef.current?.moveTo(createRegion({ lat: -8, lng: -35 }, 5));

  screen.getByTestId("native-map").props.onMapReady();

  expect(mockAnimateToRegion.mock.calls).toEqual([
    [
      expect.objectContaining({ latitude: -8, longitude: -35 }),
      expect.any(Number),
    ],
  ]);
});

test("on Android a new colour scheme mounts a new map at the region in view", () => {
  const platform = jest.replaceProperty(Platform, "OS", "android");
  const renderMap = (colorScheme: "light" | "dark") => (
    <NativeMapView
      mapbox={null}
      colorScheme={colorScheme}
      initialRegion={createRegion(CENTER, 5)}
    />
  );
  const region = {
    latitude: -8,
    longitude: -35,
    latitudeDelta: 1,
    longitudeDelta: 1,
  };
  render(renderMap("light"));
  fireEvent(screen.getByTestId("native-map"), "regionChangeComplete", region);

  screen.rerender(renderMap("dark"));
  platform.restore();

  expect(screen.getByTestId("native-map")).toHaveProp("initialRegion", region);
});
