import {
  planImport,
  readImportFile,
  requireImportSize,
  withoutKnownTracks,
  type ImportAnswers,
  type ImportEntry,
  type ImportFile,
  type ImportLayout,
  type ImportPlan,
  type ImportTrack,
  type Steps,
  type TrackPlan,
} from '@odomark/core';
import type { PickedFile } from '../device/sharing';
import { today } from './clock';
import { loadRecords, loadRoutes, saveEntries, saveEntry, saveRoute, type NewEntry } from './entries';
import { newId } from './ids';

/** Hears the share that is done, from 0 to 1. It may throw to give the work up. */
export type OnProgress = (share: number) => void;

export interface TableOrder {
  layout: ImportLayout;
  answers: ImportAnswers;
  vehicleId: string;
}

const BUSY_MS_BETWEEN_FRAMES = 40;
const PLANNING_SHARE = 0.4;

async function runBetweenFrames<Result>(steps: Steps<Result>, onProgress: OnProgress): Promise<Result> {
  let busySince = performance.now();
  for (let step = steps.next(); ; step = steps.next()) {
    if (step.done) return step.value;
    if (performance.now() - busySince < BUSY_MS_BETWEEN_FRAMES) continue;
    onProgress(step.value);
    await new Promise((resolve) => setTimeout(resolve, 0));
    busySince = performance.now();
  }
}

export async function openImportFile(picked: PickedFile, onProgress: OnProgress): Promise<ImportFile> {
  requireImportSize(picked.size);
  return runBetweenFrames(readImportFile(await picked.text()), onProgress);
}

export async function previewTable(order: TableOrder, onProgress: OnProgress): Promise<ImportPlan> {
  const { layout, answers, vehicleId } = order;
  const [expenses, maintenance, documents] = await Promise.all([
    loadRecords('expenses', vehicleId),
    loadRecords('maintenance', vehicleId),
    loadRecords('documents', vehicleId),
  ]);
  const target = { vehicleId, existing: { expenses, maintenance, documents }, today: today() };
  return runBetweenFrames(planImport(layout, answers, target), onProgress);
}

function withIds(entry: ImportEntry): NewEntry {
  return entry.kind === 'maintenance' && entry.withExpense
    ? { kind: entry.kind, id: newId(), fields: { ...entry.fields, expenseId: newId() } }
    : { ...entry, id: newId() };
}

/** Gives what was added. It plans afresh, so what arrived since the preview, or in a failed try, is not doubled. */
export async function importTable(order: TableOrder, onProgress: OnProgress): Promise<ImportEntry[]> {
  const { entries, afterGapIds } = await previewTable(order, (share) => onProgress(share * PLANNING_SHARE));
  // Marked first: should saving then fail, an interval is void instead of wrong.
  for (const id of afterGapIds) await saveEntry('expenses', id, { missedFill: true });
  await saveEntries(entries.map(withIds), (done, total) =>
    onProgress(PLANNING_SHARE + ((1 - PLANNING_SHARE) * done) / total),
  );
  return entries;
}

/** Gives the tracks that were added. They are private and protected, whatever the user's default is. */
export async function importTracks(
  read: TrackPlan,
  vehicleId: string | null,
  titleOf: (track: ImportTrack) => string,
  onProgress: OnProgress,
): Promise<ImportTrack[]> {
  const { tracks } = withoutKnownTracks(read, await loadRoutes());
  for (const [index, track] of tracks.entries()) {
    const fields = { vehicleId, title: titleOf(track), visibility: 'private', protectionOn: true } as const;
    await saveRoute(newId(), fields, track.segments);
    onProgress((index + 1) / tracks.length);
  }
  return tracks;
}
