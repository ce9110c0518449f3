import { compareStrings, foldText } from './text.js';

const NUMBER_WIDTH = 8;
const LETTER_EXPANSIONS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i' };
// ASCII punctuation, symbols, variation selectors, and the surrogate pairs that encode emoji.
const LEADING_SYMBOLS = /^(?:[ -/:-@[-`{-\u00bf\u2000-\u2bff]|\ufe0f|[\ud83c-\ud83e].)+/;

// Hermes crosses into native code for each Intl.Collator comparison; a cached key avoids that.
const sortKeys = new WeakMap();

function createSortKey(title) {
  const foldedTitle = foldText(title);
  return (foldedTitle.replace(LEADING_SYMBOLS, '') || foldedTitle)
    .replace(/[ßæœøłđı]/g, (letter) => LETTER_EXPANSIONS[letter])
    .replace(/\d+/g, (digits) => digits.padStart(NUMBER_WIDTH, '0'));
}

function getSortKey(chore) {
  if (!sortKeys.has(chore)) sortKeys.set(chore, createSortKey(chore.title));
  return sortKeys.get(chore);
}

/** Alphabetical order that ignores case, accents and leading emoji, and reads digits as numbers. */
export function compareByTitle(first, second) {
  return (
    compareStrings(getSortKey(first), getSortKey(second)) || compareStrings(first.id, second.id)
  );
}

export function sortByTitle(chores) {
  return [...chores].sort(compareByTitle);
}
