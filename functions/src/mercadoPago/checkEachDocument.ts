import { splitIntoChunks } from '@marchante/domain';
import type { Query } from 'firebase-admin/firestore';

const CONCURRENT_CHECK_COUNT = 10;

/** Runs `check` on each result of a collection group query. A failure is logged and left for the next run. */
export async function checkEachDocument(
  query: Query,
  check: (location: { storeId: string; id: string }) => Promise<unknown>,
): Promise<void> {
  const { docs } = await query.select().get();
  for (const chunk of splitIntoChunks(docs, CONCURRENT_CHECK_COUNT)) {
    await Promise.all(
      chunk.map(({ id, ref }) =>
        check({ storeId: ref.parent.parent?.id ?? '', id }).catch((error: unknown) =>
          console.warn(`The check of ${ref.path} failed`, error),
        ),
      ),
    );
  }
}
