import type { Role } from "@hailstep/domain";
import { useMemo } from "react";
import { useMember, useTeam } from "..";
import { t } from "../../i18n";

export type Person = { id: string; name: string; role: Role; isMe: boolean };

/** The active members by name, the user first. */
export function usePeople(): Person[] {
  const { userId } = useMember();
  const { members } = useTeam();
  return useMemo(
    () =>
      members
        .map(({ id, displayName, role }) => {
          const name = displayName || t("team.unnamed");
          return { id, name, role, isMe: id === userId };
        })
        .sort((a, b) => Number(b.isMe) - Number(a.isMe)),
    [members, userId],
  );
}
