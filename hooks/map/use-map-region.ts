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
  type MapRegion,
  mapRegionSchema,
} from "@/libs/map/region";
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

type MapRegionControls = {
  mapRef: RefObject<MapHandle | null>;
  initialRegion: MapRegion;
  /** What the map shows now. */
  region: MapRegion;
  onRegionChange: (region: MapRegion) => void;
  showArea: () => void;
};

/** Opens the map at its last view. It moves to `focus`, or else to the whole area, when either of them or the filter changes. */
export function useMapRegion(
  focus: Coordinates | null,
  productId: string | null,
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

  const viewKey = JSON.stringify([area, focus, productId]);
  const shownViewKeyRef = useRef(viewKey);
  const showHomeRegion = useEffectEvent(() =>
    mapRef.current?.moveTo(getHomeRegion(area, focus)),
  );
  useEffect(() => {
    if (shownViewKeyRef.current !== viewKey) showHomeRegion();
    shownViewKeyRef.current = viewKey;
  }, [viewKey]);

  return {
    mapRef,
    initialRegion,
    region,
    onRegionChange(newRegion) {
      setRegion(newRegion);
      // A full disk must not interrupt panning.
      attempt(() => store.set(lastViewAtom, { area, region: newRegion }));
    },
    showArea: () => mapRef.current?.moveTo(getHomeRegion(area, null)),
  };
}
