import type { Teammate } from "@hailstep/domain";
import { useMemo } from "react";
import { t } from "../../i18n";
import { useRows } from "./useRows";

type Team = {
  /** The active members, by name. */
  members: Teammate[];
  /** Past members keep their name, unless they have deleted their data. */
  nameOf(userId: string): string;
};

export function useTeam(): Team {
  const { rows, isLoading } = useRows("teammates");
  return useMemo(() => {
    const names = new Map(rows.map((row) => [row.id, row.displayName]));
    const isUnknown = isLoading || rows.length === 0;
    return {
      members: rows
        .filter(({ active }) => active)
        .sort((a, b) => a.displayName.localeCompare(b.displayName)),
      nameOf: (userId) =>
        names.get(userId) || (isUnknown ? "" : t("common.formerMember")),
    };
  }, [rows, isLoading]);
}
