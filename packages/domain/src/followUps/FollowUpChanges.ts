import { z } from "zod";
import {
  assignedTo,
  assignmentFault,
  doorOf,
  idSchema,
  insert,
  mayManage,
  noteSchema,
  onPinRow,
  refuse,
  siteOf,
  timeSchema,
  update,
} from "../core";
import type { Change, ChangeContext, Refused } from "../core";
import { reachPin } from "../pins/Reach";
import type { FollowUp } from "./FollowUp";

export const followUpFormSchema = z.strictObject({
  dueAt: timeSchema.nullable().pipe(z.string("follow_up_date_required")),
  note: noteSchema,
  assigneeId: idSchema,
});

const ofFollowUp = z.strictObject({ followUpId: idSchema, pinId: idSchema });
const scheduled = ofFollowUp.extend(followUpFormSchema.shape);

function followUpEdit<Schema extends z.ZodType<z.infer<typeof ofFollowUp>>>(
  schema: Schema,
  alter: (
    row: FollowUp,
    payload: z.output<Schema>,
    context: ChangeContext,
  ) => Partial<FollowUp> | Refused,
): Change<Schema> {
  return {
    schema,
    table: "followUps",
    op: "update",
    dependencies: ({ followUpId }) => ({ alters: [followUpId], needs: [] }),
    apply(payload, context) {
      const { followUpId: id, pinId } = payload;
      return onPinRow(context.sight, "followUps", { id, pinId }, (row) => {
        if (!mayManage(context.actor, row)) return refuse("not_yours");
        const fields = alter(row, payload, context);
        if ("refusal" in fields) return fields;
        const altered = { ...row, ...fields, updatedAt: context.at };
        return { writes: [update("followUps", altered)] };
      });
    },
  };
}

/** A follow-up with no knock, such as after a phone call. */
export const addFollowUp: Change<typeof scheduled> = {
  schema: scheduled,
  table: "followUps",
  op: "insert",
  dependencies: ({ followUpId, pinId }) => ({
    alters: [followUpId],
    needs: [pinId],
  }),
  apply({ followUpId: id, assigneeId, ...given }, context) {
    const { pin, isVisible } = reachPin(context, given.pinId) ?? {};
    if (!pin) return refuse("not_found");
    const fault = assignmentFault(context, assigneeId);
    if (fault) return refuse(fault);
    const row: FollowUp = {
      id,
      ...given,
      ...assignedTo(assigneeId, context.actor),
      status: "open",
      closedAt: null,
      updatedAt: context.at,
      contact: isVisible ? pin.contact : null,
      door: doorOf(pin),
      site: siteOf(pin),
    };
    return { writes: [insert("followUps", row)] };
  },
};

/** A new date opens it again, so one that was closed meanwhile is not missed. */
export const rescheduleFollowUp = followUpEdit(
  scheduled,
  (row, { dueAt, note, assigneeId }, context) => {
    const fault = assignmentFault(context, assigneeId);
    if (fault) return refuse(fault);
    const assigned = assignedTo(assigneeId, context.actor, row);
    return { ...assigned, dueAt, note, status: "open", closedAt: null };
  },
);

export const completeFollowUp = followUpEdit(ofFollowUp, (row, _, { at }) => ({
  status: "done",
  closedAt: row.closedAt ?? at,
}));

export const reopenFollowUp = followUpEdit(ofFollowUp, () => ({
  status: "open",
  closedAt: null,
}));
