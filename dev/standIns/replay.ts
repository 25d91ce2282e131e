import type { Fix } from '@odomark/core';
import { useRecording } from '@odomark/frontend/src/recording';
import { create } from 'zustand';

export const REPLAY_SPEEDS = [1, 10, 30, 100] as const;

const TICK_MS = 200;
/** A longer gap in a file keeps its length in the fixes' times, but nobody has to sit through it. */
const LONGEST_WAIT_MS = 15_000;

interface Replay {
  name: string;
  fixes: readonly Fix[];
  played: number;
}

export const useReplay = create<{ replay: Replay | null; speed: number }>(() => ({
  replay: null,
  speed: 30,
}));

export function queueReplay(name: string, fixes: readonly Fix[]): void {
  useReplay.setState({ replay: { name, fixes, played: 0 } });
}

export function endReplay(): void {
  useReplay.setState({ replay: null });
}

/** Dates the rest of a replay to follow the drive so far, or else to end at about the time that it will. */
function timeShift(next: Fix, last: Fix): number {
  const recordedUntil = useRecording.getState().drive?.segments.at(-1)?.at(-1)?.[3];
  if (recordedUntil !== undefined) return recordedUntil + 2000 - next.t;
  return Date.now() + (last.t - next.t) / useReplay.getState().speed - last.t;
}

/** Plays whatever replay is queued, now or later, as a receiver would. Returns how to stop. */
export function playReplays(deliver: (fixes: Fix[]) => void): () => void {
  let playing: { fixes: readonly Fix[]; shift: number; clock: number } | undefined;
  let tickedAt = performance.now();

  const timer = setInterval(() => {
    const passedMs = performance.now() - tickedAt;
    tickedAt += passedMs;
    const { replay, speed } = useReplay.getState();
    const next = replay?.fixes[replay.played];
    if (!replay || !next) return;

    const { fixes } = replay;
    if (playing?.fixes !== fixes)
      playing = { fixes, shift: timeShift(next, fixes.at(-1) ?? next), clock: next.t };
    playing.clock = Math.max(playing.clock + passedMs * speed, next.t - LONGEST_WAIT_MS);
    const { clock, shift } = playing;
    let played = replay.played;
    while ((fixes[played]?.t ?? Infinity) <= clock) played += 1;
    if (played === replay.played) return;

    deliver(fixes.slice(replay.played, played).map((fix) => ({ ...fix, t: fix.t + shift })));
    useReplay.setState({ replay: { ...replay, played } });
  }, TICK_MS);

  return () => {
    clearInterval(timer);
    const { replay } = useReplay.getState();
    if (replay && replay.played === replay.fixes.length) endReplay();
  };
}
