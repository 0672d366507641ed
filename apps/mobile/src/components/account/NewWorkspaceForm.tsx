import { calls } from "@hailstep/domain";
import { getCalendars } from "expo-localization";
import { useState } from "react";
import type { ReactNode } from "react";
import { v4 as uuid } from "uuid";
import { Button, Callout, Section, TextField } from "..";
import { useCallMutation, useZodForm } from "../../hooks";
import { t } from "../../i18n";
import { enterWorkspace } from "../../stores";

export function NewWorkspaceForm(): ReactNode {
  const [id] = useState(() => uuid());
  const create = useCallMutation("createWorkspace");
  const form = useZodForm(
    calls.createWorkspace.input,
    { id, name: "", timeZone: getCalendars()[0]?.timeZone ?? "UTC" },
    async (input) => enterWorkspace(await create.mutateAsync(input)),
  );
  return (
    <Section title={t("account.workspaces.new")}>
      <TextField
        control={form.control}
        name="name"
        keypad="name"
        label={t("account.workspaces.name")}
        onSubmitEditing={form.submit}
      />
      <Callout tone="bad" text={form.failure} />
      <Button
        label={t("account.workspaces.create")}
        busy={form.isSaving}
        onPress={form.submit}
      />
    </Section>
  );
}
