import type { CallInput } from "@hailstep/domain";
import { useCallMutation, useMember } from "..";
import { t } from "../../i18n";
import { toast } from "../../stores";

/** Fifty mails take a slow mail server longer than the usual wait. */
const TIMEOUT_MS = 60_000;

type Invites = Omit<CallInput<"sendInvites">, "workspaceId">;
type Unsent = { email: string; problem: string };

/** Confirms the invites that went out, and resolves with those that did not. */
export function useSendInvites(): (invites: Invites) => Promise<Unsent[]> {
  const { workspaceId } = useMember();
  const { mutateAsync } = useCallMutation("sendInvites", {
    refreshes: ["listTeam"],
    timeoutMs: TIMEOUT_MS,
  });
  return async (invites) => {
    const { results } = await mutateAsync({ ...invites, workspaceId });
    const unsent = results.flatMap(({ email, outcome }) =>
      outcome === "sent"
        ? []
        : { email, problem: t(`team.invite.outcome.${outcome}`, { email }) },
    );
    const count = results.length - unsent.length;
    if (count > 0) toast(t("team.invite.sent", { count }));
    return unsent;
  };
}
