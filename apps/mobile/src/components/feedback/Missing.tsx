import type { ReactNode } from "react";
import { tCode } from "../../i18n";
import { EmptyState } from "./EmptyState";
import { OnceFetched } from "./OnceFetched";
import type { Fetching } from "./OnceFetched";

type MissingProps = Fetching & { title: string };

/** Stands in for a screen whose row is yet to load, or is gone. */
export function Missing({ title, ...fetching }: MissingProps): ReactNode {
  return (
    <OnceFetched {...fetching}>
      <EmptyState title={title} message={tCode("not_found")} />
    </OnceFetched>
  );
}
