import type { ReactNode } from "react";
import { Callout } from "..";
import { useStaleText } from "../../hooks/weather";

export function StaleNotice(): ReactNode {
  return <Callout tone="caution" text={useStaleText()} />;
}
