import { dealFormSchema } from "@hailstep/domain";
import type { Deal, DealDetails } from "@hailstep/domain";
import { useNavigation } from "@react-navigation/native";
import { pick, pickBy } from "es-toolkit";
import { useState } from "react";
import { v4 as newId } from "uuid";
import type { z } from "zod";
import { wordDetail } from "../../lib/deals/Wording";
import { useSave } from "../sync";
import { useUnsavedGuard } from "../useUnsavedGuard";
import { useZodForm } from "../useZodForm";
import type { ZodForm } from "../useZodForm";

export type DealForm = ZodForm<z.input<typeof dealFormSchema>, DealDetails>;

/** Saves only what was changed here, so a teammate's edits meanwhile stand. */
export function useDealForm(deal: Deal): DealForm {
  const navigation = useNavigation();
  const save = useSave();
  const [opened] = useState(deal);
  const typed = {
    ...pick(opened, dealFormSchema.keyof().options),
    value: wordDetail(opened, "value"),
    roofAge: String(opened.roofAge ?? ""),
  };

  const form = useZodForm(dealFormSchema, typed, async (values) => {
    const details = pickBy(values, (value, name) => value !== opened[name]);
    if (Object.keys(details).length > 0) {
      const { pinId, id: dealId } = opened;
      await save("editDeal", { pinId, dealId, details, noteId: newId() });
    }
    release();
    navigation.goBack();
  });
  const release = useUnsavedGuard(form.formState.isDirty);
  return form;
}
