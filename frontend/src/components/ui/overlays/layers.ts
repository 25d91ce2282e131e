import type { ReactNode } from 'react';
import { create } from 'zustand';

/** What is drawn over the navigator, lowest first. */
export const useLayers = create<{ layers: ReadonlyMap<string, ReactNode> }>(() => ({ layers: new Map() }));

export function putLayer(id: string, content: ReactNode): void {
  useLayers.setState(({ layers }) => ({ layers: new Map(layers).set(id, content) }));
}

export function removeLayer(id: string): void {
  useLayers.setState(({ layers }) => ({ layers: new Map([...layers].filter(([other]) => other !== id)) }));
}
