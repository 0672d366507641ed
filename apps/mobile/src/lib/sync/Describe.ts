import {
  contactSchema,
  doorSchema,
  changesByName,
  outcomeSchema,
  stageSchema,
} from "@hailstep/domain";
import type { ChangeName, Door } from "@hailstep/domain";
import type { PendingChange } from "@hailstep/sync";
import { compact } from "es-toolkit";
import { z } from "zod";
import { t } from "../../i18n";

function ifAny<S extends z.ZodType>(schema: S): z.ZodCatch<z.ZodOptional<S>> {
  return z.catch(z.optional(schema), undefined);
}

/** Changes give these fields the same names, whatever else they carry. */
const tellingFields = z.object({
  pinId: ifAny(z.string()),
  door: z.unknown().optional(),
  outcome: ifAny(outcomeSchema),
  stage: ifAny(stageSchema),
  name: ifAny(z.string()),
  title: ifAny(z.string()),
  note: ifAny(z.string()),
  text: ifAny(z.string()),
  caption: ifAny(z.string()),
  contact: ifAny(contactSchema),
});
const anyDoor = z.object(doorSchema.shape);

type Description = {
  title: string;
  pinId: string | undefined;
  door: Door | undefined;
  /** What its author typed, which a discard would lose. */
  typed: string;
};

/** A queued change in plain words. */
export function describeChange({ name, payload }: PendingChange): Description {
  const fields = tellingFields.safeParse(payload).data;
  const { outcome, stage, contact } = fields ?? {};
  const what = changesByName.has(name)
    ? t(`changes.${name as ChangeName}`)
    : t("sync.unknownChange");
  const which =
    (outcome && t(`common.outcome.${outcome}`)) ??
    (stage && t(`common.stage.${stage}`)) ??
    fields?.name ??
    fields?.title;
  const note = fields?.note ?? fields?.text ?? fields?.caption;
  return {
    title: compact([what, which]).join(": "),
    pinId: fields?.pinId,
    door: anyDoor.safeParse(fields?.door ?? payload).data,
    typed: compact([note, contact?.name, contact?.phone]).join(" · "),
  };
}
