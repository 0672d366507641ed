import { outcomeFormSchema } from "@hailstep/domain";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useWatch } from "react-hook-form";
import { v4 as newId } from "uuid";
import type { z } from "zod";
import { useMember, useServices, useZodForm } from "..";
import type { ZodForm } from "..";
import {
  draftLeft,
  hasContact,
  hasTypedText,
  keepDraft,
  placeOf,
} from "../../lib/visits/Draft";
import type { Draft, OutcomeValues } from "../../lib/visits/Draft";
import { useSame } from "../useSame";
import { useLogOutcome } from "./useLogOutcome";

const BLANK = {
  note: "",
  contact: { name: "", phone: "" },
  followUpAt: null,
  appointmentAt: null,
};

export type OutcomeForm = ZodForm<
  OutcomeValues,
  z.output<typeof outcomeFormSchema>
> & { values: Draft["values"]; discard(): void };

/** One visit's form. What is typed in it is stored, so a kill loses nothing. */
export function useOutcomeForm(
  { pinId, door, ...given }: Omit<Draft, "visitId"> & Partial<Draft>,
  onSaved: () => void,
): OutcomeForm {
  const { store } = useServices();
  const member = useMember();
  const logOutcome = useLogOutcome();
  const [visitId] = useState(() => given.visitId ?? newId());
  const isOver = useRef(false);

  function discard(): void {
    isOver.current = true;
    keepDraft(store, member, null);
  }

  const defaults = { ...BLANK, ...given.values };
  const form = useZodForm(outcomeFormSchema, defaults, async (filled) => {
    // The sheet still takes taps while it slides away.
    if (isOver.current) return;
    await logOutcome({
      ...filled,
      [filled.outcome === "appointment" ? "followUpAt" : "appointmentAt"]: null,
      contact: hasContact(filled) ? filled.contact : null,
      pinId,
      visitId,
      door,
    });
    discard();
    onSaved();
  });

  const values = useWatch({ control: form.control }) as Draft["values"];

  const draft = useSame(
    hasTypedText(values)
      ? { pinId, visitId, door: placeOf(door), values }
      : null,
  );
  const keep = useEffectEvent((held: Draft | null) => {
    if (!isOver.current) keepDraft(store, member, held);
  });
  useEffect(() => keep(draft), [draft]);
  useEffect(
    () => () => {
      // A save may itself take the screen away, just before it is known to be over.
      setTimeout(() => isOver.current || draftLeft.setState({}));
    },
    [],
  );

  return { ...form, values, discard };
}
