import type { FigureFormat } from '../cells';

export const SPREADSHEET_NAMESPACE = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';

export type StyleName = FigureFormat | 'text' | 'guardedText' | 'heading' | 'figureHeading';

function figure(formatId: number): string {
  return `<xf numFmtId="${formatId}" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1" applyAlignment="1"><alignment horizontal="right" indent="2" vertical="top"/></xf>`;
}

function text(attributes: string, alignment: string = 'horizontal="left" indent="1"'): string {
  return `<xf numFmtId="0" ${attributes} borderId="0" xfId="0" applyAlignment="1"><alignment ${alignment} vertical="top" wrapText="1"/></xf>`;
}

const HEADING_LOOK = 'fontId="1" fillId="2" applyFont="1" applyFill="1"';

// Formats below 164 are built in, and so follow the reader's own locale.
const STYLES: Record<StyleName, string> = {
  text: text('fontId="0" fillId="0"'),
  // The prefix keeps text that looks like a formula as text when its cell is edited.
  guardedText: text('fontId="0" fillId="0" quotePrefix="1"'),
  heading: text(HEADING_LOOK),
  figureHeading: text(HEADING_LOOK, 'horizontal="right" indent="2"'),
  day: figure(14),
  moment: figure(22),
  duration: figure(46),
  whole: figure(3),
  tenths: figure(164),
  hundredths: figure(4),
  thousandths: figure(165),
};

/** Style 0 is the default, for cells that we leave empty. */
export const STYLE_INDEXES = Object.fromEntries(
  Object.keys(STYLES).map((name, index) => [name, index + 1]),
) as Record<StyleName, number>;

export function stylesXml(): string {
  const styles = Object.values(STYLES);
  return `<styleSheet xmlns="${SPREADSHEET_NAMESPACE}">
<numFmts count="2"><numFmt numFmtId="164" formatCode="#,##0.0"/><numFmt numFmtId="165" formatCode="#,##0.000"/></numFmts>
<fonts count="2"><font><sz val="11"/><name val="Calibri"/></font><font><b/><sz val="11"/><color rgb="FFFFFFFF"/><name val="Calibri"/></font></fonts>
<fills count="3"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill><fill><patternFill patternType="solid"><fgColor rgb="FF7C3AED"/></patternFill></fill></fills>
<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
<cellXfs count="${styles.length + 1}"><xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/>${styles.join('')}</cellXfs>
<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`;
}
