import { chunk, uniq, uniqBy } from "es-toolkit";
import type { Query, QueryDocumentSnapshot } from "firebase-admin/firestore";

const MAX_ALTERNATIVES = 30;

/** The documents that match any of these values, however many they are. */
export async function matchingAny(
  values: readonly string[],
  query: (some: string[]) => Query,
): Promise<QueryDocumentSnapshot[]> {
  const found = await Promise.all(
    chunk(uniq(values), MAX_ALTERNATIVES).map((some) => query(some).get()),
  );
  return uniqBy(
    found.flatMap(({ docs }) => docs),
    ({ id }) => id,
  );
}
