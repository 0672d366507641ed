import type { ReactNode } from "react";
import { tCode } from "../../i18n";
import { EmptyState } from "./EmptyState";
import { Loading } from "./Loading";

type MissingProps = { title: string; isLoading: boolean };

/** Stands in for a screen whose row is yet to load, or is gone. */
export function Missing({ title, isLoading }: MissingProps): ReactNode {
  if (isLoading) return <Loading />;
  return <EmptyState title={title} message={tCode("not_found")} />;
}
