import type { Segment } from '@odomark/core';
import { useCallback, useEffect, useState } from 'react';
import type { ApiError } from '../api/apiError';
import { NONE, withEngine } from './live';
import { onPull } from './online';

interface TrackState {
  status: 'loading' | 'ready' | 'failed';
  segments: readonly Segment[];
  error: ApiError | null;
}

const LOADING: TrackState = { status: 'loading', segments: NONE, error: null };

export function loadTrack(routeId: string): Promise<readonly Segment[]> {
  return withEngine(({ tracks }) => tracks.load(routeId));
}

/** One of the user's own tracks. One that could not be fetched is tried again once the server answers. */
export function useTrack(routeId: string): TrackState & { retry(): void } {
  const [outcome, setOutcome] = useState<{ routeId: string; state: TrackState } | null>(null);
  const state = outcome?.routeId === routeId ? outcome.state : LOADING;
  const retry = useCallback(() => setOutcome(null), []);

  useEffect(() => {
    if (state.status === 'ready') return undefined;
    if (state.status === 'failed') return onPull(retry);
    let wanted = true;
    void loadTrack(routeId)
      .then((segments): TrackState => ({ status: 'ready', segments, error: null }))
      .catch((error: ApiError): TrackState => ({ status: 'failed', segments: NONE, error }))
      .then((loaded) => wanted && setOutcome({ routeId, state: loaded }));
    return () => void (wanted = false);
  }, [routeId, state.status, retry]);

  return { ...state, retry };
}
