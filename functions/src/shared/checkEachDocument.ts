import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import pMap from 'p-map';

export const CHECK_PAGE_SIZE = 100;
const CHECK_CONCURRENCY = 10;

async function* readInPages(query: Query): AsyncGenerator<QueryDocumentSnapshot> {
  let page: QueryDocumentSnapshot[] = [];
  do {
    const lastDocument = page.at(-1);
    const pageQuery = lastDocument ? query.startAfter(lastDocument) : query;
    page = (await pageQuery.limit(CHECK_PAGE_SIZE).get()).docs;
    yield* page;
  } while (page.length === CHECK_PAGE_SIZE);
}

/**
 * Runs `check` on each result of a query over every store's collection. A failure is logged and left for the
 * next run.
 */
export async function checkEachDocument(
  query: Query,
  check: (location: { storeId: string; id: string }) => Promise<unknown>,
): Promise<void> {
  const checkDocument = ({ id, ref }: QueryDocumentSnapshot) =>
    check({ storeId: ref.parent.parent?.id ?? '', id }).catch((error: unknown) =>
      console.error(`The check of ${ref.path} failed`, error),
    );
  await pMap(readInPages(query), checkDocument, { concurrency: CHECK_CONCURRENCY });
}
