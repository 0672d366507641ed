import { INVITE_DAYS, inviteLink } from "@hailstep/domain";
import type { Language } from "@hailstep/domain";
import type { Mail } from "../mail/Mailer";

type Words = (
  company: string,
  code: string,
) => { subject: string; lines: string[] };

const WORDS: Record<Language, Words> = {
  en: (company, code) => ({
    subject: `Join ${company} on Hailstep`,
    lines: [
      `You are invited to join ${company} on Hailstep.`,
      `Open this link on the phone that has Hailstep:\n${inviteLink(code)}`,
      `Or tap "I have an invite code" in the app, and enter:\n${code}`,
      `The code signs you in, so don't forward it. It works once, for ${INVITE_DAYS} days. If you did not expect it, ignore this message.`,
    ],
  }),
  es: (company, code) => ({
    subject: `Únete a ${company} en Hailstep`,
    lines: [
      `Te invitaron a unirte a ${company} en Hailstep.`,
      `Abre este enlace en el teléfono que tiene Hailstep:\n${inviteLink(code)}`,
      `O toca "Tengo un código de invitación" en la app y escribe:\n${code}`,
      `El código inicia tu sesión, así que no lo reenvíes. Sirve una sola vez, durante ${INVITE_DAYS} días. Si no lo esperabas, ignora este mensaje.`,
    ],
  }),
};

export function inviteMail(
  language: Language,
  company: string,
  code: string,
): Omit<Mail, "to"> {
  const { subject, lines } = WORDS[language](
    company.replace(/\s+/g, " "),
    code.replace(/.{5}(?!$)/g, "$&-"),
  );
  return { subject, text: `${lines.join("\n\n")}\n` };
}
