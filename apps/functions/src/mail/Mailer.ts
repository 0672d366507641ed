import { createTransport } from "nodemailer";
import { z } from "zod";
import { logFault } from "../core/Faults";
import { Refusal } from "../core/Refusal";
import { isLoopback, readSettings } from "../core/Settings";
import type { Env } from "../core/Settings";

/** Plain text only, so that what users typed stays text. */
export type Mail = { to: string; subject: string; text: string };

/** `send` refuses as `mail_failed` where the SMTP server does not take it. */
export type Mailer = { send(mail: Mail): Promise<void> };

const settingsSchema = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.email(),
});

/** Three of these fit within the app's 15 s wait for a sign-in code. */
const TIMEOUT_MS = 4500;

export function createMailer(env: Env): Mailer {
  const { SMTP_URL, MAIL_FROM } = readSettings(settingsSchema, env);
  const url = new URL(SMTP_URL);
  const secure = url.protocol === "smtps:";
  const transport = createTransport({
    host: url.hostname,
    port: Number(url.port) || (secure ? 465 : 587),
    secure,
    requireTLS: !isLoopback(SMTP_URL),
    ignoreTLS: isLoopback(SMTP_URL),
    auth: url.username
      ? {
          user: decodeURIComponent(url.username),
          pass: decodeURIComponent(url.password),
        }
      : undefined,
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  const from = { name: "Hailstep", address: MAIL_FROM };

  return {
    async send(mail) {
      try {
        await transport.sendMail({ ...mail, from });
      } catch (error) {
        logFault("Mail was not sent", error);
        throw new Refusal("mail_failed");
      }
    },
  };
}
