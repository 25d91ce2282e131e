import { wordsOf } from './words';

// Drivvo writes these in the user's own language. They are spelt as `wordsOf` gives them.
const YES =
  /^(1( 0+)?|x|y|j|o|t|yes|true|full|oui|vrai|plein|complet|ja|wahr|voll|si|sim|tak|ano|igen|da|evet|kylla|ya|да|так|ναι|是|はい|[✓✔☑✅]\ufe0f?)$/;
const NO =
  /^(0( 0+)?|n|no|false|partial|part|non|faux|partiel|nein|falsch|teil|teilweise|nao|nie|ne|nem|nu|nej|nei|nee|ei|hayır|tidak|нет|ні|не|οχι|否|いいえ|[✗✘❌])$/;

/** Null for an empty cell, and undefined for a word that is neither yes nor no. */
export function readFlag(cell: string): boolean | null | undefined {
  const word = wordsOf(cell);
  if (word === '') return null;
  if (YES.test(word)) return true;
  return NO.test(word) ? false : undefined;
}
