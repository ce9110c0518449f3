// The emulator answers any query, but production needs a composite index for these.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import indexConfig from '../../backend/firestore.indexes.json' with { type: 'json' };
import {
  queryCompletions,
  queryFinishedChores,
} from '../../mobile-app/features/sync/engine/queries.js';

const declaredIndexes = indexConfig.indexes.map(({ collectionGroup, fields }) =>
  [collectionGroup, ...fields.map(({ fieldPath, order }) => `${fieldPath} ${order}`)].join(', '),
);

for (const {
  path,
  filters: [[field]],
  descendingBy,
} of [queryFinishedChores('home', 1), queryCompletions('home', { choreId: 'bins' })]) {
  const expectedIndex = `${path.split('/').at(-1)}, ${field} ASCENDING, ${descendingBy} DESCENDING`;
  test(`the index (${expectedIndex}) is declared`, () => {
    assert.ok(declaredIndexes.includes(expectedIndex));
  });
}
