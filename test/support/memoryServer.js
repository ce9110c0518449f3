const OPERATORS = {
  '==': (value, operand) => value === operand,
  '>=': (value, operand) => value >= operand,
  in: (value, operand) => operand.includes(value),
};

export const createFirestoreError = (code) => Object.assign(new Error(code), { code });

const getParentPath = (path) => path.slice(0, path.lastIndexOf('/'));

/** An in-memory Gateway with Firestore's optimistic transactions, and without its rules. */
export function createMemoryServer(initialDocumentsByPath, { detectsConflicts = true } = {}) {
  const documents = new Map(Object.entries(initialDocumentsByPath));
  const listeners = new Set();
  const rejectedPaths = new Set();
  const unreadablePaths = new Set();

  const getDocument = (path) => documents.get(path) ?? null;

  function runQuery({ path, filters = [], descendingBy, maxCount }) {
    const matches = [...documents]
      .filter(([documentPath]) => getParentPath(documentPath) === path)
      .map(([, document]) => document)
      .filter((document) =>
        filters.every(([field, op, operand]) => OPERATORS[op](document[field], operand)),
      );
    if (descendingBy) matches.sort((first, second) => second[descendingBy] - first[descendingBy]);
    return matches.slice(0, maxCount);
  }

  /** @param {Array<[string, object | null]>} writes A null document is a delete. */
  function commitWrites(writes) {
    const paths = writes.map(([path]) => path);
    if (paths.some((path) => rejectedPaths.has(path)))
      throw createFirestoreError('permission-denied');
    for (const [path, document] of writes) {
      if (document) documents.set(path, document);
      else documents.delete(path);
    }
    const affectedPaths = [...paths, ...paths.map(getParentPath)];
    for (const listener of listeners) {
      if (affectedPaths.includes(listener.path)) listener.notify();
    }
  }

  function addListener(path, readResult, onResult, onError) {
    const listener = {
      path,
      async notify() {
        const result = await readResult();
        if (!listeners.has(listener)) return;
        if (unreadablePaths.has(path)) onError(createFirestoreError('permission-denied'));
        else onResult(result, { fromCache: false });
      },
    };
    listeners.add(listener);
    listener.notify();
    return () => listeners.delete(listener);
  }

  const gateway = {
    watchDocument: (path, ...handlers) => addListener(path, () => getDocument(path), ...handlers),
    watchQuery: (query, ...handlers) => addListener(query.path, () => runQuery(query), ...handlers),
    readQuery: async (query) => runQuery(query),
    setDocument: async (path, document) => commitWrites([[path, document]]),
    updateDocument: async (path, fields) =>
      commitWrites([[path, { ...getDocument(path), ...fields }]]),
    deleteDocument: async (path) => commitWrites([[path, null]]),
    reconnect: async () => {},

    async runTransaction(runOperations) {
      const reads = [];
      const writes = [];
      const result = await runOperations({
        async get(path) {
          reads.push([path, getDocument(path)]);
          return getDocument(path);
        },
        set: (path, document) => writes.push([path, document]),
        delete: (path) => writes.push([path, null]),
      });
      const isStale = reads.some(([path, document]) => getDocument(path) !== document);
      if (isStale && detectsConflicts) throw createFirestoreError('failed-precondition');
      commitWrites(writes);
      return result;
    },
  };

  return { gateway, getDocument, runQuery, rejectedPaths, unreadablePaths };
}
