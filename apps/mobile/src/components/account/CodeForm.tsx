import { CODE_MINUTES, calls } from "@hailstep/domain";
import { useState } from "react";
import type { ReactNode } from "react";
import { v4 as uuid } from "uuid";
import { Button, Callout, Text, TextField } from "..";
import { useAccount, useCallMutation, useZodForm } from "../../hooks";
import { currentLanguage, t } from "../../i18n";
import { toast, toastError } from "../../stores";

type CodeFormProps = { email: string };

export function CodeForm({ email }: CodeFormProps): ReactNode {
  const { signIn } = useAccount();
  const verifyCode = useCallMutation("verifyCode");
  const requestCode = useCallMutation("requestCode");
  const [attemptId] = useState(() => uuid());
  const form = useZodForm(
    calls.verifyCode.input,
    { email, code: "", attemptId },
    async (input) => signIn(await verifyCode.mutateAsync(input)),
  );

  function sendAgain(): void {
    form.reset();
    requestCode
      .mutateAsync({ email, language: currentLanguage() })
      .then(() => toast(t("account.signIn.sentAgain")), toastError);
  }

  return (
    <>
      <Text>
        {t("account.signIn.codeSent", { email, minutes: CODE_MINUTES })}
      </Text>
      <TextField
        autoFocus
        control={form.control}
        name="code"
        keypad="digits"
        autoComplete="one-time-code"
        label={t("account.signIn.code")}
        onSubmitEditing={form.submit}
      />
      <Callout tone="bad" text={form.failure} />
      <Button
        label={t("account.signIn.title")}
        busy={form.isSaving}
        onPress={form.submit}
      />
      <Button
        kind="secondary"
        label={t("account.signIn.sendAgain")}
        busy={requestCode.isPending}
        onPress={sendAgain}
      />
    </>
  );
}
