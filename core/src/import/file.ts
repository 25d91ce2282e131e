import { LIMITS } from '../model';
import type { Steps } from '../steps';
import { readRows, type Row } from './csv/rows';
import { UnreadableFile } from './messages/faults';
import { drivvo } from './sources/drivvo';
import { fuelio } from './sources/fuelio';
import { fuelly } from './sources/fuelly';
import { lubeLogger } from './sources/lubeLogger';
import { odomark } from './sources/odomark';
import type { ImportColumns, ImportField, Layout, Source } from './sources/source';
import { spreadsheet } from './sources/spreadsheet';
import { spritmonitor } from './sources/spritmonitor';
import { readTracks, type TrackPlan } from './tracks';

export type ImportFile = { format: 'csv'; layout: Layout } | { format: 'gpx'; read: TrackPlan };

const SOURCES: Source[] = [odomark, fuelio, drivvo, fuelly, spritmonitor, lubeLogger, spreadsheet];
/** Workbooks and Fuelio's backups are ZIP archives. */
const ZIP_SIGNATURE = 'PK\u0003\u0004';

/** Call it before reading a file, so that an oversized one costs nothing. */
export function requireImportSize(bytes: number): void {
  if (bytes > LIMITS.importBytes) throw new UnreadableFile('tooLarge');
}

function layoutOf(rows: Row[]): Layout {
  for (const source of SOURCES) {
    const layout = source(rows);
    if (layout?.tables.some((table) => table.rows.length > 0)) return layout;
    if (layout) throw new UnreadableFile('noRows');
  }
  throw new UnreadableFile(rows.length > 0 ? 'noTable' : 'noRows');
}

/** Goes by the content, since phones rename files freely. Throws `UnreadableFile`, or a GPX reader's `Refusal`. */
export function* readImportFile(text: string): Steps<ImportFile> {
  requireImportSize(text.length);
  if (/^\s*</.test(text)) return { format: 'gpx', read: yield* readTracks(text) };
  if (text.startsWith(ZIP_SIGNATURE)) throw new UnreadableFile('noTable');
  return { format: 'csv', layout: layoutOf(yield* readRows(text)) };
}

/** The field without which a spreadsheet's rows cannot become anything. A service needs words but no cost. */
export function missingField(columns: ImportColumns): 'date' | 'amount' | undefined {
  const has = (field: ImportField): boolean => columns[field] !== undefined;
  if (!has('date')) return 'date';
  const isEnough = has('amount') || (has('quantity') ? has('unitPrice') : has('title') || has('category'));
  return isEnough ? undefined : 'amount';
}
