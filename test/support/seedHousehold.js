import { randomUUID } from 'node:crypto';

import { decodeSnapshot, getChoresPath, getCompletionsPath } from '@twomugs/domain';

import { ALEX, buildChore, buildCompletion, buildHousehold, SAM } from './fixtures.js';
import { buildHouseholdDocuments, writeDocumentsByPath } from './householdDocuments.js';

/** A unique login whose email address suggests the display name `name`. */
export function buildLogin(name) {
  const suffix = randomUUID();
  return {
    uid: `${name}-${suffix}`,
    email: `${name}.${suffix}@example.com`,
    password: 'test-password',
  };
}

export async function seedLogin({ auth }, name) {
  const login = buildLogin(name);
  await auth.createUser(login);
  return login;
}

/**
 * Writes a new household, with logins for Alex and Sam, to the emulators. In `chores` and
 * `completions`, which override the fixtures, the ids ALEX and SAM stand for those logins.
 */
export async function seedHousehold(
  project,
  { chores = [], completions = [], isSolo, ...overrides } = {},
) {
  const [alex, sam] = await Promise.all([ALEX, SAM].map((name) => seedLogin(project, name)));
  const householdId = randomUUID();
  const userIds = { [ALEX]: alex.uid, [SAM]: sam.uid };
  const assignIds = (document) =>
    JSON.parse(JSON.stringify({ ...document, householdId }), (key, value) =>
      value === ALEX || value === SAM ? userIds[value] : value,
    );

  const household = buildHousehold({
    id: householdId,
    ownerId: alex.uid,
    memberIds: isSolo ? [alex.uid] : [alex.uid, sam.uid],
    memberNames: { [alex.uid]: 'Alex', ...(!isSolo && { [sam.uid]: 'Sam' }) },
    ...overrides,
  });
  const documents = buildHouseholdDocuments({
    household,
    chores: chores.map((chore, index) => assignIds(buildChore({ id: `chore-${index}`, ...chore }))),
    completions: completions.map((completion) =>
      assignIds(buildCompletion({ id: randomUUID(), ...completion })),
    ),
  });
  await writeDocumentsByPath(project.firestore, documents);

  const readAll = async (path) =>
    (await project.firestore.collection(path).get()).docs.map(decodeSnapshot);
  return {
    alex,
    sam,
    household,
    readChores: () => readAll(getChoresPath(householdId)),
    readCompletions: () => readAll(getCompletionsPath(householdId)),
  };
}
