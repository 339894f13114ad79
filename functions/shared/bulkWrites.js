const PAGE_SIZE = 500;

/** Deletes every result of `query`, one batch a page and so in bounded memory. Not atomic. */
export async function deleteDocuments(query) {
  const firstPageQuery = query.limit(PAGE_SIZE);
  let page = await firstPageQuery.get();
  while (!page.empty) {
    const batch = query.firestore.batch();
    page.docs.forEach((snapshot) => batch.delete(snapshot.ref));
    await batch.commit();
    page = await firstPageQuery.startAfter(page.docs.at(-1)).get();
  }
}
