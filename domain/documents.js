// Where the shared shapes are stored, for the client SDK and the Admin SDK alike.

const TIMESTAMP_FIELD_SUFFIX = 'At';

export const getUserPath = (userId) => `users/${userId}`;
export const getHouseholdPath = (householdId) => `households/${householdId}`;
export const getChoresPath = (householdId) => `${getHouseholdPath(householdId)}/chores`;
export const getCompletionsPath = (householdId) => `${getHouseholdPath(householdId)}/completions`;
export const getChorePath = (householdId, choreId) => `${getChoresPath(householdId)}/${choreId}`;
export const getCompletionPath = (householdId, completionId) =>
  `${getCompletionsPath(householdId)}/${completionId}`;

/** Copies a document, passing each non-null field whose name ends in "At" through `convert`. */
export function convertTimestamps(document, convert) {
  const converted = { ...document };
  for (const [field, value] of Object.entries(document)) {
    if (field.endsWith(TIMESTAMP_FIELD_SUFFIX) && value !== null) converted[field] = convert(value);
  }
  return converted;
}

/** The in-memory form of a Firestore document snapshot, or null if the document does not exist. */
export function decodeSnapshot(snapshot) {
  const data = snapshot.data();
  if (!data) return null;
  return { ...convertTimestamps(data, (timestamp) => timestamp.toMillis()), id: snapshot.id };
}
