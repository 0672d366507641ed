import { calls } from "@hailstep/domain";
import type { ReactNode } from "react";
import { Button, Callout, TextField } from "..";
import {
  useCallMutation,
  useMember,
  useUnsavedGuard,
  useZodForm,
} from "../../hooks";
import { t } from "../../i18n";
import { toast } from "../../stores";

export function RenameForm(): ReactNode {
  const { workspaceId, workspaceName: name } = useMember();
  const rename = useCallMutation("renameWorkspace");
  const form = useZodForm(
    calls.renameWorkspace.input,
    { workspaceId, name },
    async (input): Promise<void> => {
      await rename.mutateAsync(input);
      form.reset(input);
      toast(t("common.saved"));
    },
  );
  const { isDirty } = form.formState;
  useUnsavedGuard(isDirty);
  return (
    <>
      <TextField
        control={form.control}
        name="name"
        keypad="name"
        label={t("company.settings.name")}
        onSubmitEditing={form.submit}
      />
      <Callout tone="bad" text={form.failure} />
      {isDirty && (
        <Button
          label={t("company.settings.rename")}
          busy={form.isSaving}
          onPress={form.submit}
        />
      )}
    </>
  );
}
