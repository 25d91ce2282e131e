import Papa from 'papaparse';
import type { Steps } from '../../steps';
import { UnreadableFile } from '../messages/faults';
import { closeUpQuotes, mendQuirks } from './quotes';

/** `line` is where the row begins in the file, counted from 1. */
export interface Row {
  line: number;
  cells: string[];
}

const SEPARATORS = [',', ';', '\t', '|'];
const TOP_LENGTH = 20_000;
/** How much text is parsed in one step. No real row comes near it. */
const SLICE_LENGTH = 65_536;
const HAS_CONTENT = /[^\s`=_*-]/;

/** The right separator sets the most figures free. Title rows and ragged tables defeat Papa's own guess. */
function separatorOf(top: string): string {
  const counts = SEPARATORS.map((delimiter) => {
    const cells = Papa.parse<string[]>(closeUpQuotes(top, delimiter), {
      delimiter,
      newline: '\n',
    }).data.flat();
    return cells.filter((cell) => /\d/.test(cell) && !/[;\t|"]/.test(cell)).length;
  });
  return SEPARATORS[counts.indexOf(Math.max(...counts))] ?? ',';
}

function parseSlice(slice: string, delimiter: string): Papa.ParseStepResult<string[]>[] {
  const parsed: Papa.ParseStepResult<string[]>[] = [];
  Papa.parse<string[]>(slice, { delimiter, newline: '\n', step: (row) => parsed.push(row) });
  return parsed;
}

function lineBreaksIn(cells: string[]): number {
  return cells.join('').split('\n').length - 1;
}

/** The rows that hold anything, with their cells trimmed. */
export function* readRows(original: string): Steps<Row[]> {
  const unixText = original.replace(/\r\n?/g, '\n').replace(/^\uFEFF|\0/gm, '');
  const mended = mendQuirks(unixText, unixText.slice(0, TOP_LENGTH));
  const separator = separatorOf(mended.slice(0, TOP_LENGTH));
  const text = `${closeUpQuotes(mended, separator)}\n`;

  const rows: Row[] = [];
  let line = 1;
  for (let start = 0; start < text.length;) {
    // The last row of a slice is unfinished, and is parsed again with the next.
    const slice = text.slice(start, start + SLICE_LENGTH);
    const whole = parseSlice(slice, separator).slice(0, -1);
    const last = whole.at(-1);
    if (!last) throw new UnreadableFile(slice.includes('\n') ? 'openQuote' : 'noTable', line);
    for (const { data, errors } of whole) {
      const lineBreaks = lineBreaksIn(data);
      if (errors.length > 0 && lineBreaks > 0) throw new UnreadableFile('openQuote', line);
      if (data.some((cell) => HAS_CONTENT.test(cell)))
        rows.push({ line, cells: data.map((cell) => cell.trim()) });
      line += 1 + lineBreaks;
    }
    start += last.meta.cursor;
    yield start / text.length;
  }
  return rows;
}
