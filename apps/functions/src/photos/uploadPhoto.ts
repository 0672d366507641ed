import {
  FORMAT,
  MAX_PHOTOS_PER_PIN,
  insert,
  reachPin,
  siteOf,
} from "@hailstep/domain";
import type { NewPhoto, Pin } from "@hailstep/domain";
import { mapValues } from "es-toolkit";
import type { DocumentReference } from "firebase-admin/firestore";
import { Refusal, admitMember, refuseWhilePaused, tableRef } from "../core";
import type { Handler, MemberContext } from "../core";
import { StoreView, commitRows } from "../rows";
import { checkedJpeg } from "./Jpeg";
import { dropFiles, storeFiles } from "./PhotoFiles";
import type { StoredFiles } from "./PhotoFiles";

/** It outlives the photo, so a repeat never brings back a deleted one. */
function receiptRef(
  { db, workspace }: MemberContext,
  { id, authorId }: NewPhoto,
): DocumentReference {
  return tableRef(db, workspace.id, "receipts").doc(`${id}_${authorId}_photo`);
}

/** The pin that has room for this photo, or null if it has landed before. */
async function pinFor(
  photo: NewPhoto,
  view: StoreView,
  context: MemberContext,
): Promise<Pin | null> {
  const { membership: actor, now } = context;
  const sight = view.seenBy(actor, now());
  const { reached, namesake } = await view.resolve(() => ({
    reached: reachPin({ view, actor, sight }, photo.pinId),
    namesake: view.get("photos", photo.id),
  }));
  // Read last, so that a repeat is never refused for its own first effect.
  if ((await receiptRef(context, photo).get()).exists) return null;
  if (!reached) throw new Refusal("not_found");
  if (namesake) throw new Refusal("id_taken");
  if (reached.pin.photoCount >= MAX_PHOTOS_PER_PIN) {
    throw new Refusal("pin_full");
  }
  return reached.pin;
}

/** The pin's count is written under a precondition, so racing uploads take turns. */
async function commitPhoto(
  photo: NewPhoto,
  { ref, keys }: StoredFiles,
  context: MemberContext,
): Promise<boolean> {
  const edits = await commitRows(context, async (view, batch) => {
    const pin = await pinFor(photo, view, context);
    if (!pin) return [];
    batch.create(receiptRef(context, photo), { format: FORMAT });
    batch.update(ref, { checkAt: null });
    return [
      insert("photos", {
        ...photo,
        fileKey: keys.full,
        thumbnailKey: keys.thumbnail,
        uploadState: "uploaded",
        site: siteOf(pin),
      }),
    ];
  });
  return edits.length > 0;
}

export const uploadPhoto: Handler<"uploadPhoto"> = async (input, context) => {
  const { workspaceId, photo } = input;
  if (photo.authorId !== context.userId) throw new Refusal("signed_out");
  refuseWhilePaused(context.workspace);
  const view = new StoreView(context.db, workspaceId);
  if (!(await pinFor(photo, view, context))) return {};

  const files = mapValues(input.files, checkedJpeg);
  const stored = await storeFiles(context, workspaceId, photo, files);
  try {
    // Storing the files can outlast a removal, or the wait before a restore.
    const { workspace } = await admitMember(
      context,
      workspaceId,
      context.userId,
    );
    refuseWhilePaused(workspace);
    if (await commitPhoto(photo, stored, context)) return {};
  } catch (error) {
    // After any other error the commit may have landed, so the sweep decides.
    if (error instanceof Refusal) await dropFiles(context, stored);
    throw error;
  }
  await dropFiles(context, stored);
  return {};
};
