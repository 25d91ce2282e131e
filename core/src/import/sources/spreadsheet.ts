import type { DistanceUnit } from '../../model';
import { looksLikeDate } from '../cells/dates';
import { distanceUnitIn } from '../cells/units';
import type { Row } from '../csv/rows';
import { guessColumns } from './guessColumns';
import { HEADER_SEARCH_ROWS, type Layout } from './source';

const SAMPLE_ROWS = 200;

function filledCells({ cells }: Row): string[] {
  return cells.filter(Boolean);
}

function hasFigure(row: Row): boolean {
  return row.cells.some((cell) => /^\W{0,3}\d/.test(cell));
}

/** The row that names the most fields. Failing that, the row of words above the first date; -1 if there is none. */
function headerIndex(top: Row[]): number | undefined {
  const scores = top.map((row) =>
    row.cells.some(looksLikeDate) ? 0 : Object.keys(guessColumns(row.cells, [])).length,
  );
  const best = Math.max(...scores);
  if (best >= 2) return scores.indexOf(best);

  const firstEntry = top.findIndex((row) => filledCells(row).length > 1 && row.cells.some(looksLikeDate));
  if (firstEntry < 0) return undefined;
  const above = top[firstEntry - 1];
  return above && filledCells(above).length > 1 && !hasFigure(above) ? firstEntry - 1 : -1;
}

/** An odometer counts in the same unit as the trips and the economy beside it. */
function agreedDistanceUnit(header: string[]): DistanceUnit | undefined {
  const [unit, other] = new Set(header.map((heading) => distanceUnitIn(heading)).filter(Boolean));
  return other ? undefined : unit;
}

/** Any table with dates in it. Its columns are a guess, which the user sees and can change. */
export function spreadsheet(allRows: Row[]): Layout | undefined {
  const index = headerIndex(allRows.slice(0, HEADER_SEARCH_ROWS));
  if (index === undefined) return undefined;
  const rows = allRows.slice(index + 1);
  const sample = rows.slice(0, SAMPLE_ROWS);
  const header =
    allRows[index]?.cells ?? Array<string>(Math.max(...sample.map(({ cells }) => cells.length))).fill('');
  return {
    source: 'spreadsheet',
    tables: [
      {
        header,
        rows,
        columns: guessColumns(header, sample),
        holds: 'anything',
        distanceUnit: agreedDistanceUnit(header),
      },
    ],
  };
}
