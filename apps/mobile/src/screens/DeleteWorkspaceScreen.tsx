import { TAKE_BACK_DAYS } from "@hailstep/domain";
import type { ReactNode } from "react";
import { Button, Callout } from "../components";
import { Points, TypedDeletion } from "../components/company";
import { useCallMutation, useMember } from "../hooks";
import { t } from "../i18n";
import type { ScreenProps } from "../navigation/Routes";
import { forgetWorkspace, toast } from "../stores";

export function DeleteWorkspaceScreen({
  navigation,
}: ScreenProps<"DeleteWorkspace">): ReactNode {
  const { workspaceId, workspaceName: name } = useMember();
  const deleting = useCallMutation("deleteWorkspace");

  async function remove(typedName: string): Promise<void> {
    await deleting.mutateAsync({ workspaceId, typedName });
    forgetWorkspace(workspaceId);
    toast(t("company.delete.done"));
  }

  return (
    <TypedDeletion
      name={name}
      label={t("company.delete.typeName")}
      action={t("company.delete.title")}
      onDelete={remove}
    >
      <Callout tone="caution" text={t("company.delete.warning", { name })} />
      <Points
        points={[
          ["undo", t("company.delete.takeBack", { days: TAKE_BACK_DAYS })],
          ["delete-forever-outline", t("company.delete.purge")],
        ]}
      />
      <Button
        kind="secondary"
        icon="tray-arrow-up"
        label={t("company.delete.exportFirst")}
        onPress={() => navigation.navigate("Exports")}
      />
    </TypedDeletion>
  );
}
