import type {DocumentData, Query} from 'firebase-admin/firestore';

const PAGE_SIZE = 300;

/** Walks a query of any size without holding it all in memory. */
export async function* pagesOf<Model, Fields extends DocumentData>(
  query: Query<Model, Fields>,
) {
  let page = await query.limit(PAGE_SIZE).get();
  while (!page.empty) {
    yield page.docs;
    if (page.size < PAGE_SIZE) {
      return;
    }
    page = await query.startAfter(page.docs.at(-1)).limit(PAGE_SIZE).get();
  }
}
