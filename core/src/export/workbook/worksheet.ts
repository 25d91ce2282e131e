import { FORMULA_LIKE, type Cell, type Sheet } from '../cells';
import { SPREADSHEET_NAMESPACE, STYLE_INDEXES, type StyleName } from './styles';
import type { SharedTexts } from './texts';

// Widths are in characters. The padding leaves room for the indent and the filter's button.
const COLUMN_PADDING = 7;
const WIDEST_COLUMN = 50;
// Heights are in points.
const LINE_HEIGHT = 15;
const TALLEST_ROW = 405;

/** No sheet has more than 26 columns. */
function address(column: number, row: number): string {
  return `${String.fromCharCode(65 + column)}${row + 1}`;
}

function textXml(number: number, at: string, style: StyleName): string {
  return `<c r="${at}" s="${STYLE_INDEXES[style]}" t="s"><v>${number}</v></c>`;
}

function cellXml(cell: Cell, at: string, texts: SharedTexts): string {
  if (!cell) return '';
  if (typeof cell === 'string')
    return textXml(texts.numberOf(cell), at, FORMULA_LIKE.test(cell) ? 'guardedText' : 'text');
  return `<c r="${at}" s="${STYLE_INDEXES[cell.format]}"><v>${cell.value}</v></c>`;
}

/** A date is about as long as its plain form. A number shows its grouping and a few decimals. */
function shownLength(cell: Cell = null): number {
  if (cell === null || typeof cell === 'string') return cell?.length ?? 0;
  return Number.isNaN(Number(cell.plain)) ? cell.plain.length : cell.value.toFixed(4).length;
}

function columnXml(heading: string, column: number, rows: Cell[][]): string {
  const longest = rows.reduce((most, row) => Math.max(most, shownLength(row[column])), heading.length);
  const width = Math.min(longest + COLUMN_PADDING, WIDEST_COLUMN);
  return `<col min="${column + 1}" max="${column + 1}" width="${width}" customWidth="1"/>`;
}

function headingXml(number: number, column: number, rows: Cell[][]): string {
  const headsFigures = rows.some((row) => row[column] && typeof row[column] !== 'string');
  return textXml(number, address(column, 0), headsFigures ? 'figureHeading' : 'heading');
}

function wrappedLines(cell: Cell): number {
  if (typeof cell !== 'string') return 1;
  return cell
    .split('\n')
    .reduce((sum, line) => sum + (Math.ceil(line.length / (WIDEST_COLUMN - COLUMN_PADDING)) || 1), 0);
}

/** LibreOffice does not grow a row for its wrapped text, so the height is given. */
function rowXml(cells: Cell[], row: number, texts: SharedTexts): string {
  const lines = Math.max(...cells.map(wrappedLines));
  const height = lines > 1 ? ` ht="${Math.min(lines * LINE_HEIGHT, TALLEST_ROW)}" customHeight="1"` : '';
  return `<row r="${row + 1}"${height}>${cells.map((cell, column) => cellXml(cell, address(column, row), texts)).join('')}</row>`;
}

export function worksheetXml({ headings, rows }: Sheet, texts: SharedTexts): string {
  const header = headings
    .map((heading, column) => headingXml(texts.numberOf(heading), column, rows))
    .join('');
  const area = `A1:${address(headings.length - 1, rows.length)}`;
  return `<worksheet xmlns="${SPREADSHEET_NAMESPACE}">
<sheetPr><pageSetUpPr fitToPage="1"/></sheetPr>
<dimension ref="${area}"/>
<sheetViews><sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>
<cols>${headings.map((heading, column) => columnXml(heading, column, rows)).join('')}</cols>
<sheetData><row r="1">${header}</row>${rows.map((cells, index) => rowXml(cells, index + 1, texts)).join('')}</sheetData>
<autoFilter ref="${area}"/>
<pageSetup orientation="landscape" fitToHeight="0"/>
</worksheet>`;
}
