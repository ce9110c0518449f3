import { getChorePath, getCompletionPath } from '@twomugs/domain';

import { encodeDocument } from '../backend/src/shared/database.js';

const BATCH_SIZE = 500;

async function writeDocuments(firestore, documents, getPath) {
  for (let start = 0; start < documents.length; start += BATCH_SIZE) {
    const batch = firestore.batch();
    for (const document of documents.slice(start, start + BATCH_SIZE)) {
      const reference = firestore.doc(getPath(document.householdId, document.id));
      batch.set(reference, encodeDocument(document));
    }
    await batch.commit();
  }
}

export function writeChores(firestore, chores) {
  return writeDocuments(firestore, chores, getChorePath);
}

export function writeCompletions(firestore, completions) {
  return writeDocuments(firestore, completions, getCompletionPath);
}
