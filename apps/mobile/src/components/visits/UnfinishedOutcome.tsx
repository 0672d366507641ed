import { noop } from "es-toolkit";
import { useEffect, useState } from "react";
import type { ReactNode } from "react";
import { useMember, useServices } from "../../hooks";
import { readDraft } from "../../lib/visits/Draft";
import type { Draft } from "../../lib/visits/Draft";
import { OutcomeSheet } from "./OutcomeSheet";

/** Opens again the outcome sheet that was being filled in when the app died. */
export function UnfinishedOutcome(): ReactNode {
  const { store } = useServices();
  const { userId, workspaceId } = useMember();
  const [draft, setDraft] = useState<Draft | null>(null);
  useEffect(() => {
    readDraft(store, { userId, workspaceId }).then(setDraft, noop);
    return () => setDraft(null);
  }, [store, userId, workspaceId]);
  return draft && <OutcomeSheet {...draft} onClose={() => setDraft(null)} />;
}
