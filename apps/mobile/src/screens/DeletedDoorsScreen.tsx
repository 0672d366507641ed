import { calls, deletedDoorSchema } from "@hailstep/domain";
import type { ReactNode } from "react";
import {
  Button,
  Callout,
  JobProgress,
  ListGroup,
  Screen,
  Text,
  TextField,
} from "../components";
import { DeletedDoorRow } from "../components/company";
import {
  isUnderWay,
  useCallMutation,
  useJob,
  useMember,
  useZodForm,
} from "../hooks";
import { t } from "../i18n";

const foundSchema = deletedDoorSchema.array();

export function DeletedDoorsScreen(): ReactNode {
  const { workspaceId } = useMember();
  const finding = useCallMutation("findDeletedDoors");
  const form = useZodForm(
    calls.findDeletedDoors.input,
    { workspaceId, text: "" },
    finding.mutateAsync,
  );
  const job = useJob(finding.data?.jobId);
  const doors = foundSchema.safeParse(job?.result).data;

  return (
    <Screen
      footer={
        <Button
          icon="magnify"
          label={t("company.deleted.search")}
          busy={form.isSaving || isUnderWay(job)}
          onPress={form.submit}
        />
      }
    >
      <Text colour="muted">{t("company.deleted.hint")}</Text>
      <TextField
        control={form.control}
        name="text"
        autoCorrect={false}
        returnKeyType="search"
        label={t("company.deleted.field")}
        onSubmitEditing={form.submit}
      />
      <Callout tone="bad" text={form.failure} />
      <JobProgress label={t("company.deleted.searching")} job={job} />
      {doors?.length === 0 && <Callout text={t("company.deleted.none")} />}
      <ListGroup>
        {doors?.map((door) => (
          <DeletedDoorRow key={door.pinId} door={door} />
        ))}
      </ListGroup>
    </Screen>
  );
}
