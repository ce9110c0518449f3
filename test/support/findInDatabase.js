/** The paths of all documents below `parent` whose path or data contains one of `searchTexts`. */
export async function findInDatabase(parent, searchTexts) {
  const matchingPaths = [];
  for (const collection of await parent.listCollections()) {
    // listDocuments also returns deleted documents that still have subcollections.
    for (const reference of await collection.listDocuments()) {
      const content = reference.path + JSON.stringify((await reference.get()).data());
      if (searchTexts.some((text) => content.includes(text))) matchingPaths.push(reference.path);
      matchingPaths.push(...(await findInDatabase(reference, searchTexts)));
    }
  }
  return matchingPaths;
}
