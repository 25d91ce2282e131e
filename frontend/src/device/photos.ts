export type PhotoSource = 'camera' | 'library';

export interface PhotoPicker {
  /** Resized JPEGs in the cache, none when cancelled, or `denied` without the permission. */
  pick(source: PhotoSource, most: number): Promise<string[] | 'denied'>;
}

interface PixelSize {
  width: number;
  height: number;
}

const LONGEST_SIDE_PX = 2048;
export const PHOTO_QUALITY = 0.8;

/** The size at which a picked photo is kept. A small one is never enlarged. */
export function fitPhoto({ width, height }: PixelSize): PixelSize {
  const scale = Math.min(1, LONGEST_SIDE_PX / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
