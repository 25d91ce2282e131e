/** Wraps between details, never between a figure and its unit. */
export function detailLine(details: readonly string[]): string {
  return details.map((detail) => detail.replaceAll(' ', '\u00a0')).join(' · ');
}
