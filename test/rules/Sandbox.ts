import { isEqual } from "es-toolkit";
import { WriteBatch } from "firebase-admin/firestore";

/** Rate limits and receipts record a try, even one that did nothing. */
const isKept = (path) => !/\b(limits|receipts)\//.test(path);

/**
 * Gives a function that runs some of the server's code, tells which documents it
 * changed, and puts them back as they are now. So every try meets the same scene.
 */
export async function openSandbox(db) {
  const { readTime } = await db.doc("workspaces/none").get();
  const asAtFirst = (refs) =>
    db.runTransaction((past) => past.getAll(...refs), {
      readOnly: true,
      readTime,
    });
  // A document's own writes and a transaction's go through a batch too.
  const spies = ["create", "set", "update", "delete"].map((method) =>
    jest.spyOn(WriteBatch.prototype, method),
  );

  return async (work) => {
    spies.forEach((spy) => spy.mockClear());
    const outcome = await work();
    const paths = new Set(
      spies.flatMap((spy) => spy.mock.calls.map(([ref]) => ref.path)),
    );
    if (paths.size === 0) return { ...outcome, changed: [] };

    const refs = [...paths].map((path) => db.doc(path));
    const [before, after] = await Promise.all([
      asAtFirst(refs),
      db.getAll(...refs),
    ]);
    const undo = db.batch();
    for (const held of before) {
      if (held.exists) undo.set(held.ref, held.data());
      else undo.delete(held.ref);
    }
    await undo.commit();
    const changed = after.filter(
      (now, at) => !isEqual(now.data(), before[at].data()),
    );
    return {
      ...outcome,
      changed: changed.map(({ ref }) => ref.path).filter(isKept),
    };
  };
}
