import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getCompletionPath, UNDO_WINDOW_MS } from '@twomugs/domain';

import { writeCompletions } from '../../dev/writeDocuments.js';
import { ALEX, buildCompletion, SAM } from '../support/fixtures.js';
import { startPairedBackend } from './backendHarness.js';

async function startWithCompletion(context, { assignee = 'either', ...overrides } = {}) {
  const backend = await startPairedBackend(context);
  const completion = buildCompletion({ householdId: backend.householdId, ...overrides });
  await backend.writeChore({ assignee });
  await writeCompletions(backend.firestore, [completion]);
  return { backend, completion };
}

for (const [description, overrides, expectedTokens] of [
  ['an "either" chore', {}, [SAM]],
  ["Sam's chore", { assignee: SAM }, [SAM]],
  ["Alex's own chore", { assignee: ALEX }, []],
  ['a skip', { kind: 'skipped' }, []],
  ['history moved from a solo household', { isMoved: true }, []],
]) {
  test(`Alex's completion for ${description} notifies [${expectedTokens}]`, async (context) => {
    const { backend, completion } = await startWithCompletion(context, overrides);
    await backend.handlers.handleCompletionCreate(completion, completion.completedAt);
    assert.deepEqual(
      backend.sentMessages.map(({ token }) => token),
      expectedTokens,
    );
  });
}

test('a redelivered event sends one notice', async (context) => {
  const { backend, completion } = await startWithCompletion(context);
  await backend.handlers.handleCompletionCreate(completion, completion.completedAt);
  await backend.handlers.handleCompletionCreate(completion, completion.completedAt);

  assert.deepEqual(
    backend.sentMessages.map(({ body }) => body),
    ['Completed by Alex'],
  );
});

test('an undo within its window cancels the notice', async (context) => {
  const { backend, completion } = await startWithCompletion(context);
  const reference = backend.firestore.doc(getCompletionPath(backend.householdId, completion.id));
  const sleep = context.mock.method(backend.services.clock, 'sleep', () => reference.delete());

  await backend.handlers.handleCompletionCreate(completion, completion.completedAt);

  assert.ok(sleep.mock.calls[0].arguments[0] >= UNDO_WINDOW_MS);
  assert.deepEqual(backend.sentMessages, []);
});
