export const getUserKeyPrefix = (userId) => `twomugs/users/${userId}/`;
export const getOutboxKeyPrefix = (userId) => `${getUserKeyPrefix(userId)}outbox/`;
export const getSnapshotKeyPrefix = (userId) => `${getUserKeyPrefix(userId)}snapshot/`;

async function listKeys(storage, prefix) {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** `[key, value]` for each key with the prefix. The value is null if it is not valid JSON. */
export async function readEntries(storage, prefix) {
  const entries = await storage.multiGet(await listKeys(storage, prefix));
  return entries.map(([key, text]) => [key, parseJson(text)]);
}

export async function removeEntries(storage, prefix) {
  const keys = await listKeys(storage, prefix);
  if (keys.length > 0) await storage.multiRemove(keys);
}
