import { INVITE_DAYS, inviteLink } from "@hailstep/domain";
import type { Language } from "@hailstep/domain";
import { compact } from "es-toolkit";
import { z } from "zod";
import { readSettings, userRef, webAddressSchema } from "../core";
import type { MemberContext } from "../core";
import type { Mail } from "../mail/Mailer";

const settingsSchema = z.object({
  APP_IOS_URL: webAddressSchema.optional(),
  APP_ANDROID_URL: webAddressSchema.optional(),
});

type Words = (facts: {
  company: string;
  /** Empty where they have given no name. */
  sender: string;
  /** A line for each place that has the app, or empty. */
  stores: string;
  code: string;
}) => { subject: string; lines: string[] };

const WORDS: Record<Language, Words> = {
  en: ({ company, sender, stores, code }) => ({
    subject: `Join ${company} on Hailstep`,
    lines: [
      `${sender || "An admin"} invites you to join ${company} on Hailstep, a phone app for roofing teams.`,
      stores
        ? `First install the app:\n${stores}`
        : "First install the app. Whoever invited you can tell you where to get it.",
      `Then open this link on that phone:\n${inviteLink(code)}`,
      `Or tap "I have an invite code" in the app, and enter:\n${code}`,
      `The code signs you in, so don't forward it. It works once, for ${INVITE_DAYS} days. If you did not expect it, ignore this message.`,
    ],
  }),
  es: ({ company, sender, stores, code }) => ({
    subject: `Únete a ${company} en Hailstep`,
    lines: [
      `${sender || "Un administrador"} te invita a unirte a ${company} en Hailstep, una app para equipos de techado.`,
      stores
        ? `Primero instala la app:\n${stores}`
        : "Primero instala la app. Quien te invitó puede decirte dónde conseguirla.",
      `Luego abre este enlace en ese teléfono:\n${inviteLink(code)}`,
      `O toca "Tengo un código de invitación" en la app y escribe:\n${code}`,
      `El código inicia tu sesión, así que no lo reenvíes. Sirve una sola vez, durante ${INVITE_DAYS} días. Si no lo esperabas, ignora este mensaje.`,
    ],
  }),
};

export type InviteWriter = (code: string) => Omit<Mail, "to">;

const oneLine = (typed: string): string => typed.replace(/\s+/g, " ");

/** Words the caller's invites, which differ only in their code. */
export async function inviteWriter(
  { db, env, userId, workspace }: MemberContext,
  language: Language,
): Promise<InviteWriter> {
  const { APP_IOS_URL, APP_ANDROID_URL } = readSettings(settingsSchema, env);
  const facts = {
    company: oneLine(workspace.name),
    sender: oneLine((await userRef(db, userId).get()).get("displayName") ?? ""),
    stores: compact([
      APP_IOS_URL && `iPhone: ${APP_IOS_URL}`,
      APP_ANDROID_URL && `Android: ${APP_ANDROID_URL}`,
    ]).join("\n"),
  };
  return (plain) => {
    const code = plain.replace(/.{5}(?!$)/g, "$&-");
    const { subject, lines } = WORDS[language]({ ...facts, code });
    return { subject, text: `${lines.join("\n\n")}\n` };
  };
}
