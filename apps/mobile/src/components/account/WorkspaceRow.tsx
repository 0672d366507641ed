import type { WorkspaceSummary } from "@hailstep/domain";
import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ListRow, Tag } from "..";
import { t } from "../../i18n";
import { enterWorkspace, useSession } from "../../stores";
import { DeletedWorkspaceRow } from "../company";

type WorkspaceRowProps = { workspace: WorkspaceSummary };

export function WorkspaceRow({ workspace }: WorkspaceRowProps): ReactNode {
  const navigation = useNavigation();
  const isOpen = useSession(({ workspaceId }) => workspaceId === workspace.id);
  const { deletedAt } = workspace;
  if (deletedAt)
    return <DeletedWorkspaceRow {...workspace} deletedAt={deletedAt} />;

  function open(): void {
    if (isOpen) return navigation.dispatch(StackActions.popToTop());
    enterWorkspace(workspace);
  }

  return (
    <ListRow
      icon="home-roof"
      title={workspace.name}
      detail={t(`common.role.${workspace.role}`)}
      trailing={
        isOpen && <Tag tone="chalk" label={t("account.workspaces.open")} />
      }
      onPress={open}
    />
  );
}
