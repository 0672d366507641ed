import { noop } from "es-toolkit";
import { useEffect, useState } from "react";
import type { ReactNode } from "react";
import { useMember, useServices } from "../../hooks";
import { draftLeft, readDraft } from "../../lib/visits/Draft";
import type { Draft } from "../../lib/visits/Draft";
import { OutcomeSheet } from "./OutcomeSheet";

/**
 * Opens again the outcome sheet that was being filled in when the app died, or
 * when its pin or route was taken from under it.
 */
export function UnfinishedOutcome(): ReactNode {
  const { store } = useServices();
  const { userId, workspaceId } = useMember();
  const [draft, setDraft] = useState<Draft | null>(null);
  useEffect(() => {
    const reopen = (): void =>
      void readDraft(store, { userId, workspaceId }).then(setDraft, noop);
    reopen();
    return draftLeft.subscribe(reopen);
  }, [store, userId, workspaceId]);
  return draft && <OutcomeSheet {...draft} onClose={() => setDraft(null)} />;
}
