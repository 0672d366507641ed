import { inviteCodeSchema } from "@hailstep/domain";
import { useEffect } from "react";
import type { ReactNode } from "react";
import { z } from "zod";
import { Button, Callout, Screen, Steps, Text, TextField } from "../components";
import { useZodForm } from "../hooks";
import { useAcceptInvite } from "../hooks/team/useAcceptInvite";
import { t, tCode } from "../i18n";
import type { ScreenProps } from "../navigation/Routes";

const schema = z.object({ code: inviteCodeSchema });

export function AcceptInviteScreen({
  route,
}: ScreenProps<"AcceptInvite">): ReactNode {
  const code = route.params?.code ?? "";
  const accept = useAcceptInvite();
  const form = useZodForm(schema, { code }, (typed) => accept(typed.code));
  const { reset } = form;
  // Another link may be opened while this screen is in front.
  useEffect(() => reset({ code }), [code, reset]);

  return (
    <Screen
      footer={
        <Button
          label={t("team.accept.action")}
          busy={form.isSaving}
          onPress={form.submit}
        />
      }
    >
      <Steps size={56} />
      <Text>{t("team.accept.intro")}</Text>
      <TextField
        control={form.control}
        name="code"
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        label={t("team.accept.code")}
        hint={t("team.accept.codeHint")}
        onSubmitEditing={form.submit}
      />
      <Callout tone="bad" text={form.failure}>
        {form.failure === tCode("invite_invalid") && (
          <Text variant="caption">{t("team.accept.invalidHint")}</Text>
        )}
      </Callout>
    </Screen>
  );
}
