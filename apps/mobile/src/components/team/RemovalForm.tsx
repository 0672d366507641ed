import { calls } from "@hailstep/domain";
import type { ReactNode } from "react";
import { Button, Callout, SwitchRow, Text } from "..";
import { useCallMutation, useMember, useZodForm } from "../../hooks";
import type { Person } from "../../hooks/team/usePeople";
import { t } from "../../i18n";
import { toast } from "../../stores";
import { PersonChoice } from "./PersonChoice";

type RemovalFormProps = {
  person: Person;
  hasTerritories: boolean;
  onRemoved(jobId: string): void;
};

export function RemovalForm(props: RemovalFormProps): ReactNode {
  const { person, hasTerritories, onRemoved } = props;
  const { workspaceId, userId } = useMember();
  const removeMember = useCallMutation("removeMember", {
    refreshes: ["listTeam"],
  });
  const form = useZodForm(
    calls.removeMember.input,
    {
      workspaceId,
      userId: person.id,
      heirId: userId,
      withTerritories: hasTerritories,
    },
    async (input) => {
      const { jobId } = await removeMember.mutateAsync(input);
      toast(t("team.remove.done", { name: person.name }));
      onRemoved(jobId);
    },
  );
  return (
    <>
      <Text>{t("team.remove.message")}</Text>
      {person.role === "admin" && <Text>{t("team.role.invitesEnd")}</Text>}
      <PersonChoice
        label={t("team.remove.heir")}
        except={person.id}
        value={form.watch("heirId")}
        onChange={(heirId) => form.setValue("heirId", heirId)}
      />
      {hasTerritories && (
        <SwitchRow
          label={t("team.remove.withTerritories")}
          value={form.watch("withTerritories") === true}
          onChange={(isOn) => form.setValue("withTerritories", isOn)}
        />
      )}
      <Callout tone="bad" text={form.failure} />
      <Button
        kind="destructive"
        label={t("team.remove.action")}
        busy={form.isSaving}
        onPress={form.submit}
      />
    </>
  );
}
