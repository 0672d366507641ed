import {
  INVITE_DAYS,
  MAX_INVITES_AT_ONCE,
  givenRoleSchema,
  languageSchema,
  readEmails,
} from "@hailstep/domain";
import { useState } from "react";
import type { ReactNode } from "react";
import { z } from "zod";
import { Button, Callout, ChoiceField, Screen, TextField } from "../components";
import { useUnsavedGuard, useZodForm } from "../hooks";
import { useSendInvites } from "../hooks/team/useSendInvites";
import { currentLanguage, t } from "../i18n";
import type { ScreenProps } from "../navigation/Routes";

const schema = z.object({
  typed: z
    .string()
    .transform(readEmails)
    .refine(
      ({ emails, wrong }) => emails.length > 0 && wrong.length === 0,
      "email_invalid",
    )
    .refine(
      ({ emails }) => emails.length <= MAX_INVITES_AT_ONCE,
      "too_many_invites",
    ),
  role: givenRoleSchema,
  language: languageSchema,
});

const LANGUAGES = [
  { value: "en", label: "English" },
  { value: "es", label: "Español" },
];

export function InviteScreen({ navigation }: ScreenProps<"Invite">): ReactNode {
  const send = useSendInvites();
  const [problems, setProblems] = useState("");
  const form = useZodForm<z.input<typeof schema>, z.output<typeof schema>>(
    schema,
    { typed: "", role: "rep", language: currentLanguage() },
    async ({ typed: { emails }, ...choices }) => {
      const unsent = await send({ emails, ...choices });
      setProblems(unsent.map(({ problem }) => problem).join("\n"));
      form.setValue("typed", unsent.map(({ email }) => email).join("\n"));
      if (unsent.length > 0) return;
      release();
      navigation.goBack();
    },
  );
  const { typed, role } = form.watch();
  const release = useUnsavedGuard(typed.trim() !== "");
  const { emails, wrong } = readEmails(typed);

  return (
    <Screen
      footer={
        <Button
          icon="email-fast-outline"
          label={t("team.invite.send", { count: Math.max(1, emails.length) })}
          busy={form.isSaving}
          onPress={form.submit}
        />
      }
    >
      <TextField
        multiline
        autoFocus
        control={form.control}
        name="typed"
        keypad="email"
        label={t("team.invite.emails")}
        hint={t("team.invite.emailsHint", {
          most: MAX_INVITES_AT_ONCE,
          days: INVITE_DAYS,
        })}
      />
      {form.formState.isSubmitted && wrong.length > 0 && (
        <Callout
          tone="bad"
          text={t("team.invite.notAddresses", { entries: wrong.join(", ") })}
        />
      )}
      <Callout tone="bad" text={form.failure ?? problems} />
      <ChoiceField
        control={form.control}
        name="role"
        label={t("team.role.label")}
        hint={t(`team.role.${role}`)}
        options={(["rep", "admin"] as const).map((value) => ({
          value,
          label: t(`common.role.${value}`),
        }))}
      />
      <ChoiceField
        control={form.control}
        name="language"
        label={t("team.invite.language")}
        options={LANGUAGES}
      />
    </Screen>
  );
}
