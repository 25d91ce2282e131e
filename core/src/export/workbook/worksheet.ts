import { xmlText } from '../../gpx/xmlText';
import { FORMULA_LIKE, type Cell, type Sheet } from '../cells';
import { SPREADSHEET_NAMESPACE, STYLE_INDEXES, type StyleName } from './styles';

// Widths are in characters. The padding leaves room for the indent and the filter's button.
const COLUMN_PADDING = 6;
const WIDEST_COLUMN = 50;

/** No sheet has more than 26 columns. */
function address(column: number, row: number): string {
  return `${String.fromCharCode(65 + column)}${row + 1}`;
}

function textXml(text: string, at: string, style: StyleName): string {
  // Excel reads `_x0041_` as a character code, unless its underscore is itself written as one.
  const literal = xmlText(text).replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_');
  return `<c r="${at}" s="${STYLE_INDEXES[style]}" t="inlineStr"><is><t xml:space="preserve">${literal}</t></is></c>`;
}

function cellXml(cell: Cell, at: string): string {
  if (!cell) return '';
  if (typeof cell === 'string') return textXml(cell, at, FORMULA_LIKE.test(cell) ? 'guardedText' : 'text');
  return `<c r="${at}" s="${STYLE_INDEXES[cell.format]}"><v>${cell.value}</v></c>`;
}

function columnXml(heading: string, column: number, rows: Cell[][]): string {
  let longest = heading.length;
  for (const row of rows) {
    const cell = row[column];
    if (cell) longest = Math.max(longest, (typeof cell === 'string' ? cell : cell.plain).length);
  }
  const width = Math.min(longest + COLUMN_PADDING, WIDEST_COLUMN);
  return `<col min="${column + 1}" max="${column + 1}" width="${width}" customWidth="1"/>`;
}

export function worksheetXml({ headings, rows }: Sheet): string {
  const lines = [
    headings.map((heading, column) => textXml(heading, address(column, 0), 'heading')).join(''),
    ...rows.map((cells, index) =>
      cells.map((cell, column) => cellXml(cell, address(column, index + 1))).join(''),
    ),
  ];
  return `<worksheet xmlns="${SPREADSHEET_NAMESPACE}">
<sheetPr><pageSetUpPr fitToPage="1"/></sheetPr>
<sheetViews><sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>
<cols>${headings.map((heading, column) => columnXml(heading, column, rows)).join('')}</cols>
<sheetData>${lines.map((cells, index) => `<row r="${index + 1}">${cells}</row>`).join('')}</sheetData>
<autoFilter ref="A1:${address(headings.length - 1, rows.length)}"/>
<pageSetup orientation="landscape" fitToHeight="0"/>
</worksheet>`;
}
