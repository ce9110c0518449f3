import { convertTimestamps, decodeSnapshot } from '@twomugs/domain';
import {
  collection,
  deleteDoc,
  disableNetwork,
  doc,
  enableNetwork,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  runTransaction,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

// Without this a listener is not told when only `fromCache` changes.
const LISTEN_OPTIONS = { includeMetadataChanges: true };
// The sender owns retries: the SDK's would run a transaction again after its own lost commit.
const TRANSACTION_OPTIONS = { maxAttempts: 1 };

const encodeDocument = (document) => convertTimestamps(document, (time) => new Date(time));

/** @returns {import('../engine/interfaces.js').Gateway} */
export function createFirestoreGateway(firestore) {
  const getReference = (path) => doc(firestore, path);

  function buildQuery({ path, filters, descendingBy, maxCount }) {
    const constraints = filters.map((filter) => where(...filter));
    if (descendingBy) constraints.push(orderBy(descendingBy, 'desc'));
    if (maxCount) constraints.push(limit(maxCount));
    return query(collection(firestore, path), ...constraints);
  }

  return {
    watchDocument(path, onResult, onError) {
      const handleSnapshot = (snapshot) => onResult(decodeSnapshot(snapshot), snapshot.metadata);
      return onSnapshot(getReference(path), LISTEN_OPTIONS, handleSnapshot, onError);
    },

    watchQuery(description, onResult, onError) {
      // Only changed documents are decoded, so the others keep their identity.
      const documents = [];
      function handleSnapshot(snapshot) {
        for (const change of snapshot.docChanges()) {
          if (change.type !== 'added') documents.splice(change.oldIndex, 1);
          if (change.type !== 'removed') {
            documents.splice(change.newIndex, 0, decodeSnapshot(change.doc));
          }
        }
        onResult([...documents], snapshot.metadata);
      }
      return onSnapshot(buildQuery(description), LISTEN_OPTIONS, handleSnapshot, onError);
    },

    async readQuery(description) {
      return (await getDocsFromServer(buildQuery(description))).docs.map(decodeSnapshot);
    },

    setDocument: (path, document) => setDoc(getReference(path), encodeDocument(document)),
    updateDocument: (path, fields) => updateDoc(getReference(path), fields),
    deleteDocument: (path) => deleteDoc(getReference(path)),

    runTransaction(runOperations) {
      const runOnPaths = (transaction) =>
        runOperations({
          get: async (path) => decodeSnapshot(await transaction.get(getReference(path))),
          set: (path, document) => transaction.set(getReference(path), encodeDocument(document)),
          delete: (path) => transaction.delete(getReference(path)),
        });
      return runTransaction(firestore, runOnPaths, TRANSACTION_OPTIONS);
    },

    async reconnect() {
      await disableNetwork(firestore);
      await enableNetwork(firestore);
    },
  };
}
