import {
  type Area,
  areaSchema,
  type Coordinates,
} from "@notinha/domain/geography/area";
import { attempt, isEqual } from "es-toolkit";
import { useStore } from "jotai";
import {
  type RefObject,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from "react";
import { z } from "zod";

import {
  createRegion,
  isInRegion,
  type MapRegion,
  mapRegionSchema,
} from "@/libs/map/region";
import type { MapParams } from "@/libs/map/map-params";
import { createPersistedAtom } from "@/libs/storage/persisted-atom";
import type { MapHandle } from "@/services/map/types";

import { useArea } from "../session/use-user";

const FOCUS_RADIUS_KM = 0.8;

/** The phone has the tiles of this view, so opening there also works without a connection. */
const lastViewAtom = createPersistedAtom(
  "last-map-view",
  z.object({ area: areaSchema, region: mapRegionSchema }).nullable(),
  null,
);

function getHomeRegion(area: Area, focus: Coordinates | null): MapRegion {
  return focus
    ? createRegion(focus, FOCUS_RADIUS_KM)
    : createRegion(area, area.radiusKm);
}

/** Calls `listener` when the content of `value` changes, and not on mount. */
function useOnChange<Value>(
  value: Value,
  listener: (value: Value) => void,
): void {
  const previousValueRef = useRef(value);
  const notifyListener = useEffectEvent(listener);
  useEffect(() => {
    if (!isEqual(previousValueRef.current, value)) notifyListener(value);
    previousValueRef.current = value;
  }, [value]);
}

type MapRegionControls = {
  mapRef: RefObject<MapHandle | null>;
  initialRegion: MapRegion;
  /** What the map shows now. */
  region: MapRegion;
  onRegionChange: (region: MapRegion) => void;
  showArea: () => void;
};

/**
 * Opens the map at its last view, and moves it to a new area, filter or `focus`.
 * `onFocusLeave` is called when the focus goes out of view.
 */
export function useMapRegion(
  { focus, productId }: MapParams,
  onFocusLeave: () => void,
): MapRegionControls {
  const area = useArea();
  const store = useStore();
  const mapRef = useRef<MapHandle>(null);
  const [initialRegion] = useState(() => {
    const lastView = store.get(lastViewAtom);
    const isRestorable =
      !focus && !productId && lastView && isEqual(lastView.area, area);
    return isRestorable ? lastView.region : getHomeRegion(area, focus);
  });
  const [region, setRegion] = useState(initialRegion);
  const showArea = () => mapRef.current?.moveTo(getHomeRegion(area, null));

  useOnChange(area, showArea);
  useOnChange(focus?.storeId ?? productId, (targetId) => {
    if (targetId) mapRef.current?.moveTo(getHomeRegion(area, focus));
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
