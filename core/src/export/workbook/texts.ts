import { xmlText } from '../../gpx/xmlText';
import { SPREADSHEET_NAMESPACE } from './styles';

function itemXml(text: string): string {
  // Excel reads `_x0041_` as a character code, unless its underscore is itself written as one.
  const literal = xmlText(text).replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_');
  return `<si><t xml:space="preserve">${literal}</t></si>`;
}

/** A workbook holds each text once, and cells give its number. */
export class SharedTexts {
  private readonly numbers = new Map<string, number>();

  numberOf(text: string): number {
    const number = this.numbers.get(text) ?? this.numbers.size;
    this.numbers.set(text, number);
    return number;
  }

  xml(): string {
    return `<sst xmlns="${SPREADSHEET_NAMESPACE}">${[...this.numbers.keys()].map(itemXml).join('')}</sst>`;
  }
}
