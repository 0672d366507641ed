import { readAll } from "@hailstep/sync";
import { difference } from "es-toolkit";
import { z } from "zod";
import {
  doorOf,
  idSchema,
  isAdmin,
  onPinRow,
  refuse,
  remove,
  update,
} from "../core";
import type { Change } from "../core";
import { isOrWasOnPin } from "../photos/Photo";
import { evidenceCaseSchema } from "./EvidenceCase";

/** At three bytes a character, this still fits in one document. */
const MAX_KEPT_CHARACTERS = 330_000;

const saveSchema = evidenceCaseSchema
  .pick({ pinId: true, title: true, signals: true, photoIds: true })
  .extend({
    caseId: idSchema,
    /** Those of `photoIds` that the phone has yet to upload. */
    unsentPhotoIds: evidenceCaseSchema.shape.photoIds.default([]),
  })
  .strict();

export const saveCase: Change<typeof saveSchema> = {
  schema: saveSchema,
  table: "evidenceCases",
  op: "update",
  dependencies: ({ caseId, pinId }) => ({ alters: [caseId], needs: [pinId] }),
  apply({ caseId: id, pinId, unsentPhotoIds, ...chosen }, context) {
    const { view, sight, actor, at } = context;
    if (!isAdmin(actor)) return refuse("admins_only");
    if (JSON.stringify(chosen.signals).length > MAX_KEPT_CHARACTERS) {
      return refuse("case_too_large");
    }
    const pin = view.get("pins", pinId);
    const start = { id, pinId, createdBy: actor.userId, createdAt: at };
    const held =
      view.get("evidenceCases", id) ??
      (pin && { ...start, door: doorOf(pin), photoIds: [] });
    if (!held) return refuse("not_found");
    if (held.pinId !== pinId) return refuse("id_taken");
    const added = difference(chosen.photoIds, [
      ...held.photoIds,
      ...unsentPhotoIds,
    ]);
    if (
      readAll(added, (one) => isOrWasOnPin(sight, one, pinId)).includes(false)
    ) {
      return refuse("not_found");
    }

    const signalIds = chosen.signals.map(({ signal }) => signal.id);
    const after = { ...held, ...chosen, signalIds };
    return { writes: [update("evidenceCases", after)] };
  },
};

const deleteSchema = z.strictObject({ pinId: idSchema, caseId: idSchema });

export const deleteCase: Change<typeof deleteSchema> = {
  schema: deleteSchema,
  table: "evidenceCases",
  op: "delete",
  dependencies: ({ caseId }) => ({ alters: [caseId], needs: [] }),
  apply({ caseId: id, pinId }, { sight, actor }) {
    if (!isAdmin(actor)) return refuse("admins_only");
    return onPinRow(sight, "evidenceCases", { id, pinId }, (held) => ({
      writes: [remove("evidenceCases", held)],
    }));
  },
};
