import { useRef, type MouseEvent, type PointerEvent, type WheelEvent } from 'react';

import { getCoordinateAt, type Point, type Viewport } from '../../src/platform/map-viewport';

const MIN_ZOOM = 7;
const MAX_ZOOM = 18.5;
const WHEEL_DELTA_PER_ZOOM_LEVEL = 300;

type Options = {
  viewport: Viewport | undefined;
  areaCenter: Point;
  onStart: () => void;
  onMove: (viewport: Viewport) => void;
  onEnd: (viewport: Viewport) => void;
};

/** Returns the DOM handlers for dragging, pinching, the wheel and double clicks. */
export function useMapGestures({ viewport, areaCenter, onStart, onMove, onEnd }: Options) {
  const pointers = useRef(new Map<number, Point>());
  // Several events can arrive between two renders, so a gesture keeps its own viewport.
  const gestureViewport = useRef<Viewport>(undefined);
  const wheelTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  function getEventOffset(event: MouseEvent): Point {
    const { left, top } = event.currentTarget.getBoundingClientRect();
    return { x: event.clientX - left - areaCenter.x, y: event.clientY - top - areaCenter.y };
  }

  /** Zooms by `zoomDelta` and moves the coordinate at offset `from` to offset `to`. */
  function moveViewport(from: Point, to: Point, zoomDelta: number) {
    const current = gestureViewport.current ?? viewport;
    if (!current) return;
    if (!gestureViewport.current) onStart();
    const zoom = Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, current.zoom + zoomDelta));
    const anchor = { ...getCoordinateAt(current, from), zoom };
    gestureViewport.current = { ...getCoordinateAt(anchor, { x: -to.x, y: -to.y }), zoom };
    onMove(gestureViewport.current);
  }

  function endGesture() {
    if (gestureViewport.current) onEnd(gestureViewport.current);
    gestureViewport.current = undefined;
  }

  function releasePointer(event: PointerEvent) {
    pointers.current.delete(event.pointerId);
    if (pointers.current.size === 0) endGesture();
  }

  return {
    onPointerDown(event: PointerEvent) {
      event.currentTarget.setPointerCapture(event.pointerId);
      pointers.current.set(event.pointerId, getEventOffset(event));
    },
    onPointerMove(event: PointerEvent) {
      const from = pointers.current.get(event.pointerId);
      if (!from) return;
      const to = getEventOffset(event);
      pointers.current.set(event.pointerId, to);

      const pivot = [...pointers.current].find(([id]) => id !== event.pointerId)?.[1];
      if (pivot) {
        const getSpan = (point: Point) => Math.hypot(point.x - pivot.x, point.y - pivot.y) || 1;
        moveViewport(pivot, pivot, Math.log2(getSpan(to) / getSpan(from)));
      } else {
        moveViewport(from, to, 0);
      }
    },
    onPointerUp: releasePointer,
    onPointerCancel: releasePointer,
    onWheel(event: WheelEvent) {
      const offset = getEventOffset(event);
      moveViewport(offset, offset, -event.deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL);
      clearTimeout(wheelTimer.current);
      wheelTimer.current = setTimeout(endGesture, 200);
    },
    onDoubleClick(event: MouseEvent) {
      const offset = getEventOffset(event);
      moveViewport(offset, offset, 1);
      endGesture();
    },
  };
}
