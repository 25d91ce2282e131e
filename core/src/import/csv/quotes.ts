/** Ways in which real exports break the rules of CSV quoting. `sign` is looked for near the top of the file. */
const QUIRKS: { sign: RegExp; mend(text: string): string }[] = [
  {
    // Drivvo numbers two headings outside their quotes, and does not double the quotes within a value.
    sign: /[^",;]" 2[,;]".*[^",;]" 3[,;]"/,
    mend: (text) => text.replace(/" ([23])(?=[,;]")/g, ' $1"').replace(/(?<=[^,;\n])""?(?=[^,;\n])/g, '""'),
  },
  {
    // Spritmonitor escapes with a backslash.
    sign: /^[^"]*;(Teil-Km|Kostenart|Total price;Currency);/i,
    mend: (text) => text.replace(/\\["\\]/g, (escape) => (escape === '\\"' ? '""' : '\\')),
  },
];

export function mendQuirks(text: string, top: string): string {
  return QUIRKS.find(({ sign }) => sign.test(top))?.mend(text) ?? text;
}

/** People type a space after the separator, but a quote only opens a value when it comes first. */
export function closeUpQuotes(text: string, separator: string): string {
  if (!text.includes(`${separator} "`)) return text;
  return text.replace(new RegExp(`(^|[${separator}\\n]) *("[^"]*(?:""[^"]*)*")`, 'g'), '$1$2');
}
