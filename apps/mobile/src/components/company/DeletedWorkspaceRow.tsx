import { purgeTime } from "@hailstep/domain";
import type { ReactNode } from "react";
import { Button, ListRow } from "..";
import { useCallMutation, useNow } from "../../hooks";
import { t } from "../../i18n";
import { formatDateTime } from "../../lib/Format";
import { confirm, enterWorkspace, toastError } from "../../stores";

type DeletedWorkspaceRowProps = { id: string; name: string; deletedAt: string };

export function DeletedWorkspaceRow(
  props: DeletedWorkspaceRowProps,
): ReactNode {
  const { id: workspaceId, name } = props;
  const taking = useCallMutation("takeBackWorkspace");
  const until = purgeTime(props.deletedAt);
  if (useNow() >= until) return null;

  async function takeBack(): Promise<void> {
    const isSure = await confirm({
      title: t("company.takeBack.confirmTitle", { name }),
      message: t("company.takeBack.confirm"),
      action: t("company.takeBack.action"),
    });
    if (!isSure) return;
    const workspace = await taking.mutateAsync({ workspaceId });
    enterWorkspace(workspace);
  }

  return (
    <ListRow
      icon="delete-clock-outline"
      title={name}
      detail={t("company.takeBack.detail", { date: formatDateTime(until) })}
      actions={
        <Button
          kind="plain"
          label={t("company.takeBack.action")}
          busy={taking.isPending}
          onPress={() => takeBack().catch(toastError)}
        />
      }
    />
  );
}
