/** Letter case, accents and the kind of decimal mark make no difference to a search. */
export function searchable(text: string): string {
  return text.normalize('NFD').replace(/\p{M}/gu, '').replaceAll(',', '.').toLowerCase();
}
