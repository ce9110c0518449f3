/** The part of AsyncStorage that the app uses, on a Map. `beforeWrite` can delay or fail a write. */
export function createMemoryStorage(entries = new Map(), beforeWrite = () => {}) {
  const storage = {
    getAllKeys: async () => [...entries.keys()],
    multiGet: async (keys) => keys.map((key) => [key, entries.get(key) ?? null]),
    async multiSet(pairs) {
      await beforeWrite('set');
      pairs.forEach(([key, value]) => entries.set(key, value));
    },
    async multiRemove(keys) {
      await beforeWrite('remove');
      keys.forEach((key) => entries.delete(key));
    },
    getItem: async (key) => entries.get(key) ?? null,
    setItem: (key, value) => storage.multiSet([[key, value]]),
    removeItem: (key) => storage.multiRemove([key]),
  };
  return storage;
}
