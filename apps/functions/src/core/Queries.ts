import { chunk, uniq, uniqBy } from "es-toolkit";
import { FieldPath } from "firebase-admin/firestore";
import type { Query, QueryDocumentSnapshot } from "firebase-admin/firestore";

/** The most values that one query may match against. */
export const MAX_ALTERNATIVES = 30;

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

/** The documents that follow an id, in order of id. */
export function pageAfter(
  query: Query,
  afterId: string | null,
  size: number,
): Query {
  const first = query.orderBy(FieldPath.documentId()).limit(size);
  return afterId ? first.startAfter(afterId) : first;
}
