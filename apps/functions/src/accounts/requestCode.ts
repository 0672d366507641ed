import { CODE_MINUTES } from "@hailstep/domain";
import type { Language } from "@hailstep/domain";
import { addMinutes } from "date-fns/addMinutes";
import { randomInt } from "node:crypto";
import { spend } from "../core";
import type { Handler, Limit } from "../core";
import type { Mail } from "../mail/Mailer";
import { stepSignIn } from "./SignInState";

const BY_EMAIL: Limit = { name: "codes by e-mail", most: 5, minutes: 15 };
/** Loose, since a whole crew or carrier can share one network address. */
const BY_ADDRESS: Limit = { name: "codes by address", most: 300, minutes: 15 };

const MAIL: Record<Language, (code: string) => Omit<Mail, "to">> = {
  en: (code) => ({
    subject: `${code} is your Hailstep code`,
    text: `Your Hailstep sign-in code is ${code}.\n\nIt works once, for ${CODE_MINUTES} minutes. If you did not ask for it, ignore this message.\n`,
  }),
  es: (code) => ({
    subject: `${code} es tu código de Hailstep`,
    text: `Tu código para entrar en Hailstep es ${code}.\n\nSirve una sola vez, durante ${CODE_MINUTES} minutos. Si no lo pediste, ignora este mensaje.\n`,
  }),
};

/** Never looks for an account, so that no reply can tell whether there is one. */
export const requestCode: Handler<"requestCode"> = async (input, context) => {
  const { email, language } = input;
  await spend(context, BY_EMAIL, email);
  await spend(context, BY_ADDRESS, context.address);

  const code = String(randomInt(1_000_000)).padStart(6, "0");
  await stepSignIn(context, email, (state) => ({
    ...state,
    codeHash: context.keyedHash("code", email, code),
    codeUntil: addMinutes(context.now(), CODE_MINUTES).getTime(),
  }));
  await context.mailer.send({ to: email, ...MAIL[language](code) });
  return {};
};
