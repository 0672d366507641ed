import type { CallOutput } from "@hailstep/domain";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { v4 as uuid } from "uuid";
import { useAccount, useCallMutation } from "..";
import { t } from "../../i18n";
import { Failure } from "../../lib/Failure";
import { confirm, enterWorkspace, toast, useSession } from "../../stores";

/** Joins an invite's team and opens it, asking before the account changes. */
export function useAcceptInvite(): (code: string) => Promise<void> {
  const navigation = useNavigation();
  const { signIn } = useAccount();
  const { user, workspaceId } = useSession();
  const { mutateAsync: accept } = useCallMutation("acceptInvite");
  const [attemptId] = useState(() => uuid());

  async function granted(
    code: string,
  ): Promise<CallOutput<"acceptInvite"> | null> {
    try {
      return await accept({ code, attemptId, onlyFor: user?.id });
    } catch (error) {
      if (!(error instanceof Failure) || error.reason !== "invite_for_another")
        throw error;
      const switches = await confirm({
        title: t("team.accept.switchTitle"),
        message: t("team.accept.switchMessage", {
          ...error.values,
          current: user?.email ?? "",
        }),
        action: t("team.accept.switchAction"),
      });
      return switches ? accept({ code, attemptId }) : null;
    }
  }

  return async (code) => {
    const joined = await granted(code);
    if (!joined) return;
    await signIn(joined);
    enterWorkspace(joined.workspace);
    toast(t("team.accept.joined", { name: joined.workspace.name }));
    // For any other user or workspace, the navigator starts afresh by itself.
    if (joined.user.id === user?.id && joined.workspace.id === workspaceId) {
      navigation.dispatch(StackActions.popToTop());
    }
  };
}
