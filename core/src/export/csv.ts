import Papa from 'papaparse';
import type { UnitChoices } from '../units';
import { FORMULA_LIKE } from './cells';
import { HEADINGS } from './headings';
import {
  distinctNames,
  rowsInScope,
  type ExportContents,
  type ExportData,
  type ExportScope,
} from './selection';
import { listSheet } from './sheets';

// Without it Excel reads the file in the system's old code page.
const BYTE_ORDER_MARK = '\uFEFF';

/**
 * The same layout in every language, with the stored km and litres, so that programs and our own import can
 * rely on it. A user of miles or gallons gets a further column in those.
 */
export function exportCsv(
  data: ExportData,
  scope: ExportScope,
  contents: ExportContents,
  { distanceUnit, volumeUnit }: UnitChoices,
): string {
  const { headings, rows } = listSheet(contents, rowsInScope(data, scope)[contents], {
    headings: HEADINGS.en,
    choiceLabel: (choice) => choice.slice(choice.indexOf('.') + 1),
    vehicleNames: distinctNames(data.vehicles),
    distanceUnits: distanceUnit === 'km' ? ['km'] : ['km', distanceUnit],
    volumeUnits: volumeUnit === 'L' ? ['L'] : ['L', volumeUnit],
  });
  const lines = rows.map((row) => row.map((cell) => (typeof cell === 'string' ? cell : cell?.plain)));
  const table = Papa.unparse([headings, ...lines], {
    escapeFormulae: FORMULA_LIKE,
    // A spreadsheet that splits at semicolons must not find a formula in the middle of a note.
    quotes: (text: string) => /[;\t|]/.test(text),
  });
  return `${BYTE_ORDER_MARK}${table}\r\n`;
}
