import { nameSchema } from "@hailstep/domain";
import type { ReactNode } from "react";
import { z } from "zod";
import { Button, Callout, TextField } from "..";
import { useAccount, useUnsavedGuard, useZodForm } from "../../hooks";
import { currentLanguage, t } from "../../i18n";
import { useSession } from "../../stores";

const schema = z.object({ displayName: nameSchema });

type NameFormProps = { action: string; onSaved?(): void };

export function NameForm({ action, onSaved }: NameFormProps): ReactNode {
  const { saveProfile } = useAccount();
  const displayName = useSession(({ user }) => user?.displayName ?? "");
  const form = useZodForm(
    schema,
    { displayName },
    async (values): Promise<void> => {
      await saveProfile({ ...values, language: currentLanguage() });
      form.reset(values);
      onSaved?.();
    },
  );
  const { isDirty } = form.formState;
  useUnsavedGuard(isDirty && displayName !== "");
  return (
    <>
      <TextField
        control={form.control}
        name="displayName"
        keypad="name"
        autoComplete="name"
        label={t("account.name.label")}
        hint={t("account.name.hint")}
        onSubmitEditing={form.submit}
      />
      <Callout tone="bad" text={form.failure} />
      {(isDirty || !displayName) && (
        <Button label={action} busy={form.isSaving} onPress={form.submit} />
      )}
    </>
  );
}
