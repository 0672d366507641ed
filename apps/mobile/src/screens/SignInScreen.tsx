import { useState } from "react";
import type { ReactNode } from "react";
import { Button } from "../components";
import { CodeForm, EmailForm, Welcome } from "../components/account";
import { t } from "../i18n";
import type { ScreenProps } from "../navigation/Routes";

export function SignInScreen({ navigation }: ScreenProps<"SignIn">): ReactNode {
  const [{ email, isSent }, setStep] = useState({ email: "", isSent: false });
  return (
    <Welcome>
      {isSent ? (
        <>
          <CodeForm email={email} />
          <Button
            kind="plain"
            label={t("account.signIn.otherEmail")}
            onPress={() => setStep({ email, isSent: false })}
          />
        </>
      ) : (
        <>
          <EmailForm
            email={email}
            onSent={(to) => setStep({ email: to, isSent: true })}
          />
          <Button
            kind="plain"
            label={t("account.signIn.haveInvite")}
            onPress={() => navigation.navigate("AcceptInvite")}
          />
        </>
      )}
    </Welcome>
  );
}
