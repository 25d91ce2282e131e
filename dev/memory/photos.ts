import { mostPhotos, tooManyPhotos, type Action, type PhotoTarget } from '@odomark/core';
import { found, planOf, rowOf } from './lookups';
import { requireRight, requireUserRight } from './standings';
import type { Call } from './state';
import { amend } from './writes';

function changeKeys(
  { state, userId }: Call,
  target: PhotoTarget,
  change: (keys: string[]) => string[],
): void {
  if (target.kind === 'avatar') {
    const { profile } = found(state.users.get(userId));
    profile.avatarKey = change(profile.avatarKey ? [profile.avatarKey] : []).at(-1) ?? null;
  } else {
    amend(state, target.kind, target.id, {
      photoKeys: change(found(rowOf(state, target.kind, target.id)).photoKeys),
    });
  }
}

/** A photo has the rights of what it is a photo of. */
export function photoWithRight(call: Call, action: Action, key: string): { target: PhotoTarget; file: Blob } {
  const photo = found(call.state.photos.get(key));
  if (photo.target.kind === 'avatar') requireUserRight(call, action, photo.ownerId);
  else requireRight(call, action, photo.target.kind, photo.target.id);
  return photo;
}

/** Keeps the file as it is: checking and stripping it needs the real server's image library. */
export function addPhoto(call: Call, target: PhotoTarget, key: string, file: Blob): void {
  const { state, userId } = call;
  if (target.kind !== 'avatar') requireRight(call, 'edit', target.kind, target.id);
  if (state.photos.has(key)) return;
  changeKeys(call, target, (keys) => {
    if (target.kind !== 'avatar' && keys.length >= mostPhotos(target.kind, planOf(state, userId)))
      throw tooManyPhotos(target.kind);
    return [...keys, key];
  });
  state.photos.set(key, { target, ownerId: userId, file });
}

export function removePhoto(call: Call, key: string): void {
  changeKeys(call, photoWithRight(call, 'restrict', key).target, (keys) =>
    keys.filter((each) => each !== key),
  );
  call.state.photos.delete(key);
}
