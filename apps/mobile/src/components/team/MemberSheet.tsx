import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import type { ReactNode } from "react";
import { Button, Callout, Fact, Panel, Sheet, Text } from "..";
import { useCallMutation, useMember } from "../../hooks";
import type { Person } from "../../hooks/team/usePeople";
import { t } from "../../i18n";
import { describeError } from "../../lib/Failure";
import { confirm, toast } from "../../stores";
import { RemovalForm } from "./RemovalForm";

export type Colleague = Person & { territories: string[] };

type MemberSheetProps = {
  person: Colleague;
  email: string | undefined;
  onRemoved(jobId: string): void;
  onClose(): void;
};

export function MemberSheet({
  person,
  email,
  onRemoved,
  onClose,
}: MemberSheetProps): ReactNode {
  const { id: userId, name, territories } = person;
  const navigation = useNavigation();
  const { workspaceId } = useMember();
  const change = useCallMutation("changeRole", { refreshes: ["listTeam"] });
  const [isRemoving, setIsRemoving] = useState(false);
  const role = person.role === "rep" ? "admin" : "rep";

  async function changeRole(): Promise<void> {
    const ending = role === "rep" ? ` ${t("team.role.invitesEnd")}` : "";
    const isSure = await confirm({
      title: t("team.role.changeTitle", { name }),
      message: t(`team.role.${role}`) + ending,
      action: t("team.role.changeAction"),
    });
    function onSuccess(): void {
      toast(t("team.role.changed"));
      onClose();
    }
    if (isSure) change.mutate({ workspaceId, userId, role }, { onSuccess });
  }

  if (isRemoving) {
    return (
      <Sheet title={t("team.remove.title", { name })} onClose={onClose}>
        <RemovalForm
          person={person}
          hasTerritories={territories.length > 0}
          onRemoved={onRemoved}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={name} onClose={onClose}>
      <Panel>
        <Fact
          label={t("team.role.label")}
          value={t(`common.role.${person.role}`)}
        />
        {email ? (
          <Fact label={t("account.signIn.email")} value={email} />
        ) : null}
        <Fact
          label={t("account.menu.Territories")}
          value={territories.join(", ") || t("team.noTerritory")}
        />
      </Panel>
      <Text colour="muted">{t(`team.role.${person.role}`)}</Text>
      {change.error && (
        <Callout tone="bad" text={describeError(change.error)} />
      )}
      {person.role === "rep" && territories.length === 0 && (
        <Button
          icon="vector-polygon"
          label={t("team.giveTerritory")}
          onPress={() => {
            onClose();
            navigation.navigate("Territories");
          }}
        />
      )}
      {person.role !== "owner" && !person.isMe && (
        <>
          <Button
            kind="secondary"
            label={t(`team.role.change.${role}`)}
            busy={change.isPending}
            onPress={changeRole}
          />
          <Button
            kind="destructive"
            label={t("team.remove.start")}
            onPress={() => setIsRemoving(true)}
          />
        </>
      )}
    </Sheet>
  );
}
