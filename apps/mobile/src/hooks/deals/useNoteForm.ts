import { FORMAT, dealNoteFormSchema } from "@hailstep/domain";
import type { Deal } from "@hailstep/domain";
import { noop } from "es-toolkit";
import { useEffect } from "react";
import { v4 as newId } from "uuid";
import { useMember, useSave } from "../sync";
import { useServices } from "../useServices";
import { useZodForm } from "../useZodForm";
import type { ZodForm } from "../useZodForm";

type Note = { text: string };

/** What is typed is stored at once, so it outlives the screen and a killed app. */
export function useNoteForm({ pinId, id: dealId }: Deal): ZodForm<Note, Note> {
  const { store } = useServices();
  const { userId, workspaceId } = useMember();
  const save = useSave();
  // By pin, since a deal made offline may turn into another's alias meanwhile.
  const key = `noteDraft/${userId}/${workspaceId}/${pinId}`;
  const form = useZodForm(dealNoteFormSchema, { text: "" }, async (note) => {
    await save("addDealNote", { ...note, pinId, dealId, noteId: newId() });
    form.reset();
  });

  const { setValue, subscribe } = form;
  useEffect(() => {
    store
      .getItem(key)
      .then((kept) => kept && setValue("text", (JSON.parse(kept) as Note).text))
      .catch(noop);
    return subscribe({
      formState: { values: true },
      callback({ values: { text } }) {
        const draft = JSON.stringify({ format: FORMAT, text });
        (text ? store.setItem(key, draft) : store.removeItem(key)).catch(noop);
      },
    });
  }, [store, key, setValue, subscribe]);
  return form;
}
