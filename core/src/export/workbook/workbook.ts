import { remembering } from '../../collections';
import type { Language } from '../../model';
import { HEADINGS } from '../headings';
import { distinctNames, EXPORT_CONTENTS, rowsInScope, type ExportData, type ExportScope } from '../selection';
import { listSheet } from '../sheets';
import { workbookParts } from './parts';
import { summarySheet, type SummaryStyle } from './summary';

// Hermes, browsers and Node all have it, and it is many times quicker than JSZip's own.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

/** Who the workbook is for: their language and units, and the app's own words for choices. */
export interface WorkbookReader extends Pick<SummaryStyle, 'units' | 'choiceLabel' | 'economyLabel'> {
  language: Language;
}

export async function exportWorkbook(
  data: ExportData,
  scope: ExportScope,
  reader: WorkbookReader,
): Promise<Uint8Array> {
  // Loaded here so that the app does not set it up at launch.
  const { default: JSZip } = await import('jszip');
  const style: SummaryStyle = {
    ...reader,
    choiceLabel: remembering(reader.choiceLabel),
    headings: HEADINGS[reader.language],
    vehicleNames: distinctNames(data.vehicles),
    distanceUnits: [reader.units.distanceUnit],
    volumeUnits: [reader.units.volumeUnit],
  };
  const lists = rowsInScope(data, scope);
  const sheets = [
    summarySheet(data, scope, style),
    ...EXPORT_CONTENTS.map((contents) => listSheet(contents, lists[contents], style)),
  ];
  const archive = new JSZip();
  for (const [path, xml] of workbookParts(sheets)) {
    archive.file(path, new TextEncoder().encode(xml), { createFolders: false });
  }
  // Compressing in JavaScript would take twice as long as all the rest, to shrink a file of a few megabytes.
  return archive.generateAsync({ type: 'uint8array', compression: 'STORE' });
}
