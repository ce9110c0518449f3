/** Normalizes single-line input: composed accents, single spaces, nothing at either end. */
export function normalizeLine(text) {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Lower case without accents, for sorting and searching. */
export function foldText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Orders by code unit, which unlike a collator gives the same result on every phone. */
export function compareStrings(first, second) {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
