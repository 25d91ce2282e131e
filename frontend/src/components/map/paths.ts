import type { Segment } from '@odomark/core';
import { projection, type Camera, type Pixel, type Size } from './camera';

const MARGIN = 20;
const FINEST_STEP = 2;

const at = ({ x, y }: Pixel): string => `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;

function isOutOfView(from: Pixel, to: Pixel, { width, height }: Size): boolean {
  return (
    Math.max(from.x, to.x) < -MARGIN ||
    Math.max(from.y, to.y) < -MARGIN ||
    Math.min(from.x, to.x) > width + MARGIN ||
    Math.min(from.y, to.y) > height + MARGIN
  );
}

/** Holds only what is in view and can be told apart, so its size follows the screen and not the track. */
export function routePath(segments: readonly Segment[], camera: Camera, size: Size): string {
  const project = projection(camera, size);
  let path = '';
  for (const segment of segments) {
    let from: Pixel | undefined;
    let isPenDown = false;
    segment.forEach((point, index) => {
      const to = project(point);
      from ??= to;
      const isTooFine = (to.x - from.x) ** 2 + (to.y - from.y) ** 2 < FINEST_STEP ** 2;
      if (isTooFine && index < segment.length - 1) return;

      const isVisible = !isOutOfView(from, to, size);
      if (isVisible) path += `${isPenDown ? '' : `M${at(from)}`}L${at(to)}`;
      [from, isPenDown] = [to, isVisible];
    });
  }
  return path;
}

/** Lines `stepM` apart. They are fixed to the ground, so that they slide by as the map moves. */
export function gridPath(camera: Camera, size: Size, stepM: number): string {
  const step = stepM / camera.metresPerPixel;
  const anchor = projection(camera, size)([Math.round(camera.centre[0]), Math.round(camera.centre[1])]);
  let path = '';
  for (let x = anchor.x % step; x < size.width; x += step) path += `M${at({ x, y: 0 })}V${size.height}`;
  for (let y = anchor.y % step; y < size.height; y += step) path += `M${at({ x: 0, y })}H${size.width}`;
  return path;
}
