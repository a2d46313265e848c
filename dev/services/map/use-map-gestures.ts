import { type DOMAttributes, type MouseEvent, useRef } from "react";

import type { Point } from "./camera";

/** A shorter movement is a tap, which must still reach a marker. */
const DRAG_THRESHOLD = 4;
const WHEEL_PIXELS_PER_DOUBLING = 300;

type GestureHandlers = {
  onPan: (offset: Point) => void;
  onZoom: (focus: Point, factor: number) => void;
};

function getPoint({ clientX, clientY, currentTarget }: MouseEvent): Point {
  const { left, top } = currentTarget.getBoundingClientRect();
  return { x: clientX - left, y: clientY - top };
}

function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** Drag to pan. Pinch, scroll or double-click to zoom. */
export function useMapGestures({
  onPan,
  onZoom,
}: GestureHandlers): DOMAttributes<HTMLDivElement> {
  const pointersRef = useRef(new Map<number, Point>());
  return {
    onPointerDown: (event) =>
      pointersRef.current.set(event.pointerId, getPoint(event)),
    onPointerUp: (event) => pointersRef.current.delete(event.pointerId),
    onPointerLeave: (event) => pointersRef.current.delete(event.pointerId),
    onPointerMove(event) {
      const { pointerId, currentTarget } = event;
      const pointers = pointersRef.current;
      const previous = pointers.get(pointerId);
      const point = getPoint(event);
      if (!previous) return;
      if (
        !currentTarget.hasPointerCapture(pointerId) &&
        getDistance(previous, point) < DRAG_THRESHOLD
      )
        return;
      currentTarget.setPointerCapture(pointerId);
      pointers.set(pointerId, point);
      const other = [...pointers.values()].find((pointer) => pointer !== point);
      if (other)
        onZoom(other, getDistance(other, point) / getDistance(other, previous));
      else onPan({ x: point.x - previous.x, y: point.y - previous.y });
    },
    onWheel: (event) =>
      onZoom(getPoint(event), 2 ** (-event.deltaY / WHEEL_PIXELS_PER_DOUBLING)),
    onDoubleClick: (event) => onZoom(getPoint(event), 2),
  };
}
