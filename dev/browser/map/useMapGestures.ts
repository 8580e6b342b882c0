import { useRef, type DOMAttributes, type PointerEvent } from 'react';
import type { Point } from './projection';

const DRAG_THRESHOLD_PIXELS = 5;
const WHEEL_ZOOM_RATE = 0.003;

interface MapGestureHandlers {
  onPan: (offset: Point) => void;
  /** A `factor` above 1 zooms out. */
  onZoom: (factor: number) => void;
}

function measureDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Drag, pinch and wheel, as props for the map's element. */
export function useMapGestures({
  onPan,
  onZoom,
}: MapGestureHandlers): DOMAttributes<HTMLElement> {
  const pointByPointerId = useRef(new Map<number, Point>());
  const isDragging = useRef(false);

  const releasePointer = (event: PointerEvent): void => {
    pointByPointerId.current.delete(event.pointerId);
  };

  return {
    onPointerDown: ({ pointerId, clientX, clientY }) => {
      isDragging.current = false;
      pointByPointerId.current.set(pointerId, { x: clientX, y: clientY });
    },
    onPointerMove: ({ pointerId, clientX, clientY }) => {
      const points = pointByPointerId.current;
      const from = points.get(pointerId);
      const to = { x: clientX, y: clientY };
      if (!from) {
        return;
      }
      isDragging.current ||= measureDistance(from, to) > DRAG_THRESHOLD_PIXELS;
      if (!isDragging.current) {
        return;
      }
      const pivot = [...points.values()].find((point) => point !== from);
      if (pivot) {
        onZoom(measureDistance(pivot, from) / measureDistance(pivot, to));
      } else {
        onPan({ x: to.x - from.x, y: to.y - from.y });
      }
      points.set(pointerId, to);
    },
    onPointerUp: releasePointer,
    onPointerLeave: releasePointer,
    // The click that ends a drag is not a press.
    onClickCapture: (event) => {
      if (isDragging.current) {
        event.stopPropagation();
      }
    },
    onWheel: (event) => onZoom(Math.exp(event.deltaY * WHEEL_ZOOM_RATE)),
  };
}
