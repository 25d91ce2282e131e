export type PhotoSource = 'camera' | 'library';

export interface PhotoPicker {
  /** Resized JPEGs in the cache, none when cancelled, or `denied` without the permission. */
  pick(source: PhotoSource, most: number): Promise<string[] | 'denied'>;
}
