import { mostPhotos } from '@odomark/core';
import type { ReactElement } from 'react';
import { usePlan } from '../../store/account';
import type { Photo } from '../../store/photos';
import { PhotoStrip } from './PhotoStrip';
import { pickPhotosWithin } from './pickPhotos';

interface DraftPhotosProps {
  kind: 'routes' | 'vehicles';
  uris: readonly string[];
  onChange(uris: string[]): Promise<void> | void;
}

// Nothing waits to upload until the entry is saved, so a draft carries no upload mark.
function draft(uri: string): Photo {
  return { key: uri, state: 'synced', thumbnail: { uri }, full: { uri } };
}

/** The photos chosen for a route or vehicle that is not saved yet. */
export function DraftPhotos({ kind, uris, onChange }: DraftPhotosProps): ReactElement {
  const most = mostPhotos(kind, usePlan());
  return (
    <PhotoStrip
      photos={uris.map(draft)}
      onAdd={async () => onChange([...uris, ...(await pickPhotosWithin(most - uris.length, kind))])}
      onRemove={({ key }) => onChange(uris.filter((uri) => uri !== key))}
    />
  );
}
