import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { MapScreen } from "@/components/map/map-screen";
import { parseMapParams } from "@/libs/map/map-params";

export default function MapRoute(): ReactNode {
  return <MapScreen {...parseMapParams(useLocalSearchParams())} />;
}
