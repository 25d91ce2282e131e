import type { Segment } from '@odomark/core';
import { projection, type Camera, type Pixel, type Size } from './camera';

const MARGIN = 20;
const FINEST_STEP = 2;
const ARROW_EVERY = 64;
const ARROW_SIZE = 1.7;

const at = ({ x, y }: Pixel): string => `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;

function isOutOfView(from: Pixel, to: Pixel, { width, height }: Size): boolean {
  return (
    Math.max(from.x, to.x) < -MARGIN ||
    Math.max(from.y, to.y) < -MARGIN ||
    Math.min(from.x, to.x) > width + MARGIN ||
    Math.min(from.y, to.y) > height + MARGIN
  );
}

function arrow(from: Pixel, to: Pixel, length: number): string {
  const [dx, dy] = [((to.x - from.x) / length) * ARROW_SIZE, ((to.y - from.y) / length) * ARROW_SIZE];
  const { x, y } = { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 };
  return `M${at({ x: x - dx - dy, y: y - dy + dx })}L${at({ x, y })}L${at({ x: x - dx + dy, y: y - dy - dx })}`;
}

/**
 * SVG paths for a track and the arrows along it. They hold only what is in view and can be told apart,
 * so their size depends on the screen and not on the number of points.
 */
export function routePaths(
  segments: readonly Segment[],
  camera: Camera,
  size: Size,
): { line: string; arrows: string } {
  const project = projection(camera, size);
  let [line, arrows, sinceArrow] = ['', '', 0];
  for (const segment of segments) {
    let from: Pixel | undefined;
    let isPenDown = false;
    segment.forEach((point, index) => {
      const to = project(point);
      from ??= to;
      const length = Math.sqrt((to.x - from.x) ** 2 + (to.y - from.y) ** 2);
      if (length < FINEST_STEP && index < segment.length - 1) return;

      const isVisible = !isOutOfView(from, to, size);
      if (isVisible) line += `${isPenDown ? '' : `M${at(from)}`}L${at(to)}`;
      sinceArrow += length;
      if (sinceArrow >= ARROW_EVERY) {
        sinceArrow = 0;
        if (isVisible) arrows += arrow(from, to, length);
      }
      [from, isPenDown] = [to, isVisible];
    });
  }
  return { line, arrows };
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
