import { areaSchema, type Coordinates } from "@notinha/domain/geography/area";
import { getDistanceMeters } from "@notinha/domain/geography/distance";
import { attempt, isEqual } from "es-toolkit";
import { useStore } from "jotai";
import {
  type RefObject,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from "react";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { z } from "zod";

import type { MapParams } from "@/libs/map/map-params";
import {
  createRegion,
  isInRegion,
  type MapRegion,
  mapRegionSchema,
  panRegionTowards,
} from "@/libs/map/region";
import { createPersistedAtom } from "@/libs/storage/persisted-atom";
import type { MapHandle } from "@/services/map/types";

import { useArea } from "../accounts/use-user";

const FOCUS_RADIUS_KM = 0.8;
/** A native map reports a centre that differs slightly from the one that it was given. */
const MAX_UNMOVED_METERS = 50;
/** The points that keep a pin clear of the side edges, of the card at the bottom, and with its own height of the controls. */
const PIN_MARGINS = { horizontal: 72, bottom: 190, top: 64 };
/** Fits the area between the controls and the ranking card: how much the view widens, and how far it moves in points. */
const RANKING_VIEW = { scale: 1.2, shift: 90 };

/** The phone has the tiles of this view, so opening there also works without a connection. */
const lastViewAtom = createPersistedAtom(
  "last-map-view",
  z.object({ area: areaSchema, region: mapRegionSchema }).nullable(),
  null,
);

/** Calls `listener` when the content of `value` changes, and not on mount. */
function useOnChange(value: unknown, listener: () => void): void {
  const previousValueRef = useRef(value);
  const notifyListener = useEffectEvent(listener);
  useEffect(() => {
    if (!isEqual(previousValueRef.current, value)) notifyListener();
    previousValueRef.current = value;
  }, [value]);
}

/** Returns a function that pans an area's region, which spans the screen's width, until nothing covers `pin`. */
function useRevealPin(
  controlsBottom: number,
): (region: MapRegion, pin: Coordinates) => MapRegion {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const mapHeight = height - insets.top - insets.bottom;
  return (region, pin) =>
    panRegionTowards(region, pin, {
      north:
        (insets.top + mapHeight / 2 - controlsBottom - PIN_MARGINS.top) / width,
      south: (mapHeight / 2 - PIN_MARGINS.bottom) / width,
      lng: (width / 2 - PIN_MARGINS.horizontal) / width,
    });
}

type MapRegionOptions = MapParams & {
  cheapestStore: (Coordinates & { id: string }) | null;
  /** Where the controls and banners over the top of the map end, in points. */
  controlsBottom: number;
  /** True while the tall ranking card covers the bottom of the map. */
  hasRanking: boolean;
  /** Called when `focus` goes out of view. */
  onFocusLeave: () => void;
};

type MapRegionControls = {
  mapRef: RefObject<MapHandle | null>;
  initialRegion: MapRegion;
  /** What the map shows now. */
  region: MapRegion;
  onRegionChange: (region: MapRegion) => void;
  showArea: () => void;
};

/** Opens the map at its last view, and moves it to a new area, filter or `focus`. */
export function useMapRegion({
  focus,
  productId,
  kind,
  cheapestStore,
  controlsBottom,
  hasRanking,
  onFocusLeave,
}: MapRegionOptions): MapRegionControls {
  const area = useArea();
  const store = useStore();
  const revealPin = useRevealPin(controlsBottom);
  const { width } = useWindowDimensions();
  const mapRef = useRef<MapHandle>(null);
  const { scale, shift } = hasRanking ? RANKING_VIEW : { scale: 1, shift: 0 };
  const areaRegion = createRegion(area, area.radiusKm * scale);
  const rankingShift = (areaRegion.latDelta * shift) / width;
  const overviewRegion = cheapestStore
    ? revealPin(areaRegion, cheapestStore)
    : { ...areaRegion, lat: areaRegion.lat - rankingShift };
  const targetRegion = focus
    ? createRegion(focus, FOCUS_RADIUS_KM)
    : overviewRegion;
  const targetId = focus?.storeId ?? productId ?? kind;
  const [initialRegion] = useState(() => {
    const lastView = store.get(lastViewAtom);
    const isRestorable = !targetId && lastView && isEqual(lastView.area, area);
    return isRestorable ? lastView.region : targetRegion;
  });
  const [region, setRegion] = useState(initialRegion);
  const showArea = () => mapRef.current?.moveTo(overviewRegion);

  useOnChange(area, showArea);
  useOnChange(
    [targetId, cheapestStore?.id, cheapestStore && controlsBottom],
    () => {
      if (targetId) mapRef.current?.moveTo(targetRegion);
    },
  );
  useOnChange(hasRanking, () => {
    const isUnmoved = getDistanceMeters(region, area) <= MAX_UNMOVED_METERS;
    if (hasRanking && isUnmoved) showArea();
  });

  function onRegionChange(newRegion: MapRegion): void {
    if (focus && isInRegion(focus, region) && !isInRegion(focus, newRegion))
      onFocusLeave();
    setRegion(newRegion);
    // A full disk must not interrupt panning.
    attempt(() => store.set(lastViewAtom, { area, region: newRegion }));
  }

  return { mapRef, initialRegion, region, onRegionChange, showArea };
}
