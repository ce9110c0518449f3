import assert from 'node:assert/strict';
import { test } from 'node:test';

import { sortByTitle } from './titleOrder.js';

for (const [description, expectedTitles] of [
  ['ignores case', ['apples', 'Bins', 'car']],
  ['ignores accents', ['Dust', 'Éponge', 'Fridge', 'Øl', 'Pans']],
  ['reads digits as numbers', ['Room 2', 'Room 10']],
  ['ignores leading emoji and quotes', ['🧹 Attic', 'Bins', '“Car”', '🗑️ Dump', 'Eggs']],
]) {
  test(`sortByTitle ${description}`, () => {
    const chores = expectedTitles.map((title) => ({ id: title, title })).reverse();
    const actualTitles = sortByTitle(chores).map(({ title }) => title);
    assert.deepEqual(actualTitles, expectedTitles);
  });
}
