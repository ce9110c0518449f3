async function findInDocument(reference, searchTexts) {
  const [snapshot, nestedPaths] = await Promise.all([
    reference.get(),
    findInDatabase(reference, searchTexts),
  ]);
  const content = reference.path + JSON.stringify(snapshot.data());
  return searchTexts.some((text) => content.includes(text))
    ? [reference.path, ...nestedPaths]
    : nestedPaths;
}

/** The paths of all documents below `parent` whose path or data contains one of `searchTexts`. */
export async function findInDatabase(parent, searchTexts) {
  const matchingPaths = [];
  for (const collection of await parent.listCollections()) {
    // listDocuments also returns deleted documents that still have subcollections.
    const references = await collection.listDocuments();
    const results = await Promise.all(
      references.map((reference) => findInDocument(reference, searchTexts)),
    );
    matchingPaths.push(...results.flat());
  }
  return matchingPaths;
}
