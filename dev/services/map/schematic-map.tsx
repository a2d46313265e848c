import type { Coordinates } from "@notinha/domain/geography/area";
import {
  createContext,
  type ReactNode,
  use,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { createRegion } from "@/libs/map/region";
import type {
  MapHandle,
  MapMarkerProps,
  MapViewProps,
} from "@/services/map/types";

import {
  type Camera,
  fitRegion,
  type Frame,
  getRegion,
  panCamera,
  type Point,
  projectCoordinates,
  zoomCamera,
} from "./camera";
import { SchematicBase } from "./schematic-base";
import { useMapGestures } from "./use-map-gestures";

/** A camera that has been still for this long ends the gesture. */
const GESTURE_END_DELAY_MS = 120;
const FILL_STYLE = {
  position: "absolute",
  inset: 0,
  width: "100%",
  height: "100%",
} as const;

const ProjectionContext = createContext<(coordinates: Coordinates) => Point>(
  () => ({ x: 0, y: 0 }),
);

function SchematicCanvas({
  ref,
  initialRegion,
  colorScheme,
  circle,
  onRegionChange,
  frame,
  children,
}: MapViewProps & { frame: Frame }): ReactNode {
  const [camera, setCamera] = useState<Camera>(() =>
    fitRegion(initialRegion, frame),
  );
  const project = (coordinates: Coordinates) =>
    projectCoordinates(camera, frame, coordinates);
  const [gridOrigin, setGridOrigin] = useState<Coordinates>(initialRegion);
  useImperativeHandle(ref, () => ({
    moveTo(region) {
      setCamera(fitRegion(region, frame));
      setGridOrigin(region);
    },
  }));

  const reportRegion = useEffectEvent(() =>
    onRegionChange?.(getRegion(camera, frame)),
  );
  useEffect(() => {
    const timeout = setTimeout(() => reportRegion(), GESTURE_END_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [camera]);

  const gestureHandlers = useMapGestures({
    onPan: (offset) => setCamera((current) => panCamera(current, offset)),
    onZoom: (focus, factor) =>
      setCamera((current) => zoomCamera(current, frame, focus, factor)),
  });

  return (
    <div
      data-testid="map"
      data-center={`${camera.lat.toFixed(4)},${camera.lng.toFixed(4)}`}
      style={{
        ...FILL_STYLE,
        overflow: "clip",
        touchAction: "none",
        userSelect: "none",
        cursor: "grab",
      }}
      {...gestureHandlers}
    >
      <svg aria-hidden style={FILL_STYLE}>
        <SchematicBase
          colorScheme={colorScheme}
          origin={project(gridOrigin)}
          scale={camera.scale}
        />
        {circle && (
          <circle
            cx={project(circle.center).x}
            cy={project(circle.center).y}
            r={
              (createRegion(circle.center, circle.radiusKm).latDelta / 2) *
              camera.scale
            }
            fill={circle.fillColor}
            stroke={circle.strokeColor}
          />
        )}
      </svg>
      <ProjectionContext value={project}>{children}</ProjectionContext>
    </div>
  );
}

/** The browser's stand-in for react-native-maps. It draws an invented street grid and positions its children. */
export function SchematicMapView({ ref, ...props }: MapViewProps): ReactNode {
  const [size, setSize] = useState<{ width: number; height: number } | null>(
    null,
  );
  const canvasRef = useRef<MapHandle>(null);
  // A map that has been covered since launch has no canvas to move yet.
  const [startRegion, setStartRegion] = useState(props.initialRegion);
  useImperativeHandle(ref, () => ({
    moveTo: (region) => (canvasRef.current?.moveTo ?? setStartRegion)(region),
  }));
  const { top, bottom } = props.insets ?? { top: 0, bottom: 0 };
  const frame = size && {
    width: size.width,
    height: size.height - top - bottom,
    center: { x: size.width / 2, y: (size.height + top - bottom) / 2 },
  };
  return (
    <View
      style={StyleSheet.absoluteFill}
      // A screen that another one covers measures zero.
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setSize(layout)
      }
    >
      {frame && (
        <SchematicCanvas
          {...props}
          ref={canvasRef}
          initialRegion={startRegion}
          frame={frame}
        />
      )}
    </View>
  );
}

export function SchematicMapMarker({
  coordinates,
  anchor,
  accessibilityLabel,
  zIndex,
  onPress,
  children,
}: MapMarkerProps): ReactNode {
  const { x, y } = use(ProjectionContext)(coordinates);
  const transform = `translate(-50%, ${anchor === "center" ? "-50%" : "-100%"})`;
  return (
    <div
      style={{
        position: "absolute",
        left: x,
        top: y,
        zIndex,
        transform,
        width: "max-content",
      }}
    >
      <Pressable
        role={onPress ? "button" : "img"}
        aria-label={accessibilityLabel}
        onPress={onPress}
      >
        {children}
      </Pressable>
    </div>
  );
}
