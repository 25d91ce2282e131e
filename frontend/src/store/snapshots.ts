import type { Route } from '@odomark/core';
import { useEffect } from 'react';
import { create } from 'zustand';
import { services } from '../device/services';

const FOLDER = 'snapshots';

interface WantedSnapshot {
  file: string;
  thumbnail: string;
}

interface Snapshots {
  /** By file name. Null where none could be taken, which is tried again at the next launch. */
  uris: Record<string, string | null>;
  wanted: WantedSnapshot[];
}

const useSnapshots = create<Snapshots>(() => ({ uris: {}, wanted: [] }));

/** A card without its picture still shows the route's line, so a failing disk is not worth a message here. */
const noPicture = (): null => null;

function settle(file: string, uri: string | null): void {
  useSnapshots.setState(({ uris }) => ({ uris: { ...uris, [file]: uri } }));
}

/** The stored picture of a route. While there is none, and the card stays on screen, one is asked for. */
export function useSnapshot({ id, thumbnail }: Route, dark: boolean): string | null {
  const file = `${FOLDER}/${id}.${dark ? 'dark' : 'light'}.jpg`;
  const uri = useSnapshots((state) => state.uris[file]);

  useEffect(() => {
    if (uri !== undefined || !services().map.Snapshot) return undefined;
    let isShown = true;
    void services()
      .files.uriOf(file)
      .catch(noPicture)
      .then((stored) => {
        if (stored) settle(file, stored);
        else if (isShown)
          useSnapshots.setState(({ wanted }) => ({ wanted: [...wanted, { file, thumbnail }] }));
      });
    return () => {
      isShown = false;
      useSnapshots.setState(({ wanted }) => ({ wanted: wanted.filter((other) => other.file !== file) }));
    };
  }, [file, thumbnail, uri]);

  return uri ?? null;
}

export function useWantedSnapshot(): WantedSnapshot | undefined {
  return useSnapshots((state) => state.wanted[0]);
}

export async function keepSnapshot(file: string, taken: string | null): Promise<void> {
  const { files } = services();
  settle(
    file,
    taken &&
      (await files
        .adopt(taken, file)
        .then(() => files.uriOf(file))
        .catch(noPicture)),
  );
}

/** Removes the pictures of all routes but these. */
export async function pruneSnapshots(routes: readonly Route[]): Promise<void> {
  const { files } = services();
  const names = (await files.list(FOLDER).catch(noPicture)) ?? [];
  if (names.length === 0) return;
  const ids = new Set<string | undefined>(routes.map((route) => route.id));
  const stale = names.filter((name) => !ids.has(name.split('.')[0]));
  await Promise.all(stale.map((name) => files.remove(`${FOLDER}/${name}`))).catch(noPicture);
}

export function forgetSnapshots(): void {
  useSnapshots.setState(useSnapshots.getInitialState());
  void pruneSnapshots([]);
}
