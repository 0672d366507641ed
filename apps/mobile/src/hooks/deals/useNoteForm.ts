import { dealNoteFormSchema } from "@hailstep/domain";
import type { Deal } from "@hailstep/domain";
import { useEffect } from "react";
import { v4 as newId } from "uuid";
import { spareOf } from "../../lib/Spares";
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
  const form = useZodForm(dealNoteFormSchema, { text: "" }, async (note) => {
    await save("addDealNote", { ...note, pinId, dealId, noteId: newId() });
    form.reset();
  });

  const { setValue, subscribe } = form;
  useEffect(() => {
    const author = { userId, workspaceId };
    // By pin, since a deal made offline may turn into another's alias meanwhile.
    const draft = spareOf<string>(`noteDraft/${pinId}`);
    void draft
      .read(store, author)
      .then((kept) => kept && setValue("text", kept));
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => void draft.keep(store, author, values.text),
    });
  }, [store, userId, workspaceId, pinId, setValue, subscribe]);

  return form;
}
