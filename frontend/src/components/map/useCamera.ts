import type { Segment } from '@odomark/core';
import { useMemo, useState } from 'react';
import { frame, move, type Camera, type Pixel, type Size } from './camera';

const LIVE_METRES_PER_PIXEL = 4;
/** Keeps the route clear of the buttons and the scale bar. */
const PADDING = { left: 28, right: 72, top: 48, bottom: 44 };

interface CameraControl {
  camera: Camera;
  isMoved: boolean;
  moveBy(drag: Pixel, zoom: number): void;
  zoomBy(zoom: number): void;
  reset(): void;
}

function restingCamera(segments: readonly Segment[], { width, height }: Size, live: boolean): Camera {
  const [lat, lon] = segments.at(-1)?.at(-1) ?? [0, 0];
  if (live) return { centre: [lat, lon], metresPerPixel: LIVE_METRES_PER_PIXEL };
  const { left, right, top, bottom } = PADDING;
  const fitted = frame(segments, { width: width - left - right, height: height - top - bottom });
  return move(fitted, { x: (left - right) / 2, y: (top - bottom) / 2 });
}

/** Frames the route, or follows a live one, until the user drags the map. Zooming alone keeps following. */
export function useCamera(segments: readonly Segment[], size: Size, live: boolean): CameraControl {
  const resting = useMemo(() => restingCamera(segments, size, live), [segments, size, live]);
  const [chosen, setChosen] = useState<Partial<Camera> | null>(null);
  const camera = { ...resting, ...chosen };
  return {
    camera,
    isMoved: chosen !== null,
    moveBy: (drag, zoom) => setChosen((before) => move({ ...resting, ...before }, drag, zoom)),
    zoomBy: (zoom) =>
      setChosen({ ...chosen, metresPerPixel: move(camera, { x: 0, y: 0 }, zoom).metresPerPixel }),
    reset: () => setChosen(null),
  };
}
