import type { Sheet } from '../cells';
import { SPREADSHEET_NAMESPACE, stylesXml } from './styles';
import { SharedTexts } from './texts';
import { worksheetXml } from './worksheet';

const PACKAGE = 'http://schemas.openxmlformats.org/package/2006';
const RELATIONS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const MEDIA_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml';
const DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';

export const WORKBOOK_MIME_TYPE = `${MEDIA_TYPE}.sheet`;

interface Part {
  role: string;
  path: string;
}

function relationshipsXml(parts: Part[]): string {
  const links = parts.map(
    ({ role, path }, index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONS}/${role}" Target="${path}"/>`,
  );
  return `<Relationships xmlns="${PACKAGE}/relationships">${links.join('')}</Relationships>`;
}

function contentTypesXml(parts: Part[]): string {
  const overrides = parts.map(
    ({ role, path }) => `<Override PartName="/xl/${path}" ContentType="${MEDIA_TYPE}.${role}+xml"/>`,
  );
  return `<Types xmlns="${PACKAGE}/content-types"><Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/><Default Extension="xml" ContentType="application/xml"/>${overrides.join('')}</Types>`;
}

function workbookXml(sheets: Sheet[]): string {
  const tabs = sheets.map(
    ({ name }, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  return `<workbook xmlns="${SPREADSHEET_NAMESPACE}" xmlns:r="${RELATIONS}"><bookViews><workbookView/></bookViews><sheets>${tabs.join('')}</sheets></workbook>`;
}

/** The files inside an .xlsx archive. Sheet names are our own headings, never the user's text. */
export function workbookParts(sheets: Sheet[]): [path: string, xml: string][] {
  const texts = new SharedTexts();
  const inner = [
    ...sheets.map((sheet, index) => ({
      role: 'worksheet',
      path: `worksheets/sheet${index + 1}.xml`,
      xml: worksheetXml(sheet, texts),
    })),
    { role: 'styles', path: 'styles.xml', xml: stylesXml() },
    { role: 'sharedStrings', path: 'sharedStrings.xml', xml: texts.xml() },
  ];
  const files = {
    '[Content_Types].xml': contentTypesXml([{ role: 'sheet.main', path: 'workbook.xml' }, ...inner]),
    '_rels/.rels': relationshipsXml([{ role: 'officeDocument', path: 'xl/workbook.xml' }]),
    'xl/workbook.xml': workbookXml(sheets),
    'xl/_rels/workbook.xml.rels': relationshipsXml(inner),
    ...Object.fromEntries(inner.map(({ path, xml }) => [`xl/${path}`, xml])),
  };
  return Object.entries(files).map(([path, xml]) => [path, DECLARATION + xml]);
}
