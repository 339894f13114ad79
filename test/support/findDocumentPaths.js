/** Returns the paths of all documents whose id or fields contain one of `texts`, in any case. */
export async function findDocumentPaths({ firestore }, texts) {
  const collections = await firestore.listCollections();
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  return snapshots
    .flatMap(({ docs }) => docs)
    .filter((document) => {
      const content = JSON.stringify([document.id, document.data()]).toLowerCase();
      return texts.some((text) => content.includes(text.toLowerCase()));
    })
    .map((document) => document.ref.path);
}
