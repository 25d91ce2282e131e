import { nameOf } from '../cells/words';
import type { Row } from './rows';

export interface Section {
  /** The marker's letters, in lower case. */
  name: string;
  rows: Row[];
}

/** Splits a file that holds several tables, each under a line that matches `marker`. */
export function sectionsOf(rows: readonly Row[], marker: RegExp): Section[] {
  const sections: Section[] = [];
  for (const row of rows) {
    const first = row.cells[0] ?? '';
    if (marker.test(first) && !row.cells[1]) sections.push({ name: nameOf(first), rows: [] });
    else sections.at(-1)?.rows.push(row);
  }
  return sections;
}
