import type { PhotoSize, PhotoTarget } from '@odomark/core';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { ImageAddress } from '../api/api';
import { services } from '../device/services';
import * as actions from '../sync/actions/photos';
import type { View } from '../sync/view/view';
import { NONE, useEngine, useLive, withEngine } from './live';

export interface Photo {
  key: string;
  state: 'synced' | 'waiting';
  thumbnail: ImageAddress;
  full: ImageAddress;
}

function keysOf(view: View, target: PhotoTarget): readonly string[] {
  if (target.kind !== 'avatar') return view.row(target.kind, target.id)?.photoKeys ?? NONE;
  const { avatarKey } = view.state.profile;
  return avatarKey === null ? NONE : [avatarKey];
}

/** A photo that is still in the queue is shown from its file. */
export function useServedPhotos(given: readonly string[]): readonly Photo[] {
  const keys = useLive(useShallow(() => given));
  const waiting = useLive(
    useShallow(({ engine }) => given.filter((key) => engine?.queue.index.isPending(key))),
  );
  const files = useEngine(({ photoFiles }) => photoFiles.store.getState(), null);
  const accessToken = useEngine(({ connection }) => connection.store.getState().accessToken, null);
  const language = useLive((state) => state.language);

  return useMemo(() => {
    if (accessToken === null) return NONE;
    return keys.map((key): Photo => {
      const uri = files?.[key];
      const at = (size: PhotoSize): ImageAddress =>
        uri ? { uri } : services().api.photoAddress(key, size, { accessToken, language });
      return {
        key,
        state: waiting.includes(key) ? 'waiting' : 'synced',
        thumbnail: at('thumbnail'),
        full: at('full'),
      };
    });
  }, [keys, waiting, files, accessToken, language]);
}

export function useServedPhoto(key: string | null): Photo | null {
  return useServedPhotos(key === null ? NONE : [key])[0] ?? null;
}

export function usePhotos(target: PhotoTarget): readonly Photo[] {
  return useServedPhotos(useLive(useShallow(({ engine }) => (engine ? keysOf(engine.view, target) : NONE))));
}

export function usePhotoRoom(target: PhotoTarget): number {
  return useEngine(({ view }) => actions.photoRoom(view, target), 0);
}

export function addPhotos(target: PhotoTarget, uris: readonly string[]): Promise<void> {
  return withEngine((engine) => actions.addPhotos(engine, target, uris));
}

export function removePhoto(target: PhotoTarget, key: string): Promise<void> {
  return withEngine((engine) => actions.removePhoto(engine, target, key));
}
