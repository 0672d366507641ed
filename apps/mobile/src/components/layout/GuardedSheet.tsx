import { useState } from "react";
import type { ComponentProps, ReactNode } from "react";
import { confirmLeaving } from "../../hooks";
import { Sheet } from "./Sheet";

type GuardedSheetProps = ComponentProps<typeof Sheet> & { hasUnsaved: boolean };

/** A sheet that asks before typed text is lost, and comes back if told to stay. */
export function GuardedSheet(props: GuardedSheetProps): ReactNode {
  const { hasUnsaved, onClose, ...sheet } = props;
  const [isAsking, setIsAsking] = useState(false);

  async function askFirst(): Promise<void> {
    setIsAsking(true);
    if (await confirmLeaving()) onClose();
    else setIsAsking(false);
  }

  if (isAsking) return null;
  return <Sheet {...sheet} onClose={hasUnsaved ? askFirst : onClose} />;
}
