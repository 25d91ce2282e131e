import { dotted, unbroken } from '../../format/words';

/** Wraps between details, never between a figure and its unit. */
export function detailLine(details: readonly string[]): string {
  return dotted(...details.map(unbroken));
}
