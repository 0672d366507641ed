import { calls } from "@hailstep/domain";
import type { ReactNode } from "react";
import { Button, Callout, TextField } from "..";
import { useCallMutation, useZodForm } from "../../hooks";
import { currentLanguage, t } from "../../i18n";

type EmailFormProps = { email: string; onSent(email: string): void };

export function EmailForm({ email, onSent }: EmailFormProps): ReactNode {
  const requestCode = useCallMutation("requestCode");
  const form = useZodForm(
    calls.requestCode.input,
    { email, language: currentLanguage() },
    async (input) => {
      await requestCode.mutateAsync(input);
      onSent(input.email);
    },
  );
  return (
    <>
      <TextField
        control={form.control}
        name="email"
        keypad="email"
        autoComplete="email"
        label={t("account.signIn.email")}
        hint={t("account.signIn.emailHint")}
        onSubmitEditing={form.submit}
      />
      <Callout tone="bad" text={form.failure} />
      <Button
        label={t("account.signIn.sendCode")}
        busy={form.isSaving}
        onPress={form.submit}
      />
    </>
  );
}
