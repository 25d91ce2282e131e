const NOT_ASCII = /[^ -~]/;
const ACCENTS = /[\u0300-\u036f]/g;
const BETWEEN_WORDS = /[^a-z0-9\u00a1-\u1fff\u2070-\uffff]+/g;

/** Full-width and other compatibility forms as plain characters, and letters without their accents. */
export function plainLetters(text: string): string {
  return NOT_ASCII.test(text) ? text.normalize('NFKD').replace(ACCENTS, '') : text;
}

/** Lower-case words with one space between them: `Coût  (TTC)` gives `cout ttc`. */
export function wordsOf(text: string): string {
  return plainLetters(text).toLowerCase().replace(BETWEEN_WORDS, ' ').trim();
}

/** A heading however it is spelt: `Odo (km)` gives `odo`, and `Fuel_consumed` gives `fuelconsumed`. */
export function nameOf(heading: string): string {
  return wordsOf(plainLetters(heading).split('(', 1)[0] ?? '').replaceAll(' ', '');
}
