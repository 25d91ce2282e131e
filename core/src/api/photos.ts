export type PhotoTarget = { kind: 'vehicles' | 'routes'; id: string } | { kind: 'avatar' };
export type PhotoSize = 'thumbnail' | 'full';

/** Takes a multipart POST with one `file` part and answers `{key}`. The app makes the key, so a repeat adds nothing. */
export function photoUploadPath(target: PhotoTarget, key: string): string {
  return `${target.kind === 'avatar' ? '/me/avatar' : `/${target.kind}/${target.id}/photos`}?key=${key}`;
}

export function photoPath(key: string, size: PhotoSize): string {
  return `/photos/${key}?size=${size}`;
}
