import path from "node:path";
import { LOOPBACK } from "./Listen";
import type { Running } from "./Listen";
import type { Ports } from "./Ports";
import { startProgram, untilAnswering } from "./Programs";
import type { Keep } from "./Tool";

export type Mail = {
  id: string;
  subject: string;
  text: string;
  to: { address: string }[];
};

/** Starts an SMTP server, and gives the address at which its mail is read. */
export async function startInbox(
  keep: Keep,
  folder: string,
  ports: Ports,
): Promise<string> {
  const inbox = startProgram(require.resolve("maildev/bin/maildev"), [
    ...["--ip", LOOPBACK, "--smtp", `${ports.smtp}`, "--web", `${ports.inbox}`],
    ...["--mail-directory", path.join(folder, "mail"), "--silent"],
  ]);
  const address = `http://${LOOPBACK}:${ports.inbox}`;
  await untilAnswering(keep(inbox), address, "The SMTP server did not start.");
  return address;
}

/** Oldest first. */
export async function readMail(address: string): Promise<Mail[]> {
  return (await fetch(`${address}/email`)).json() as Promise<Mail[]>;
}

/** Reports each message that arrives from now on. */
export async function watchMail(
  address: string,
  onMail: (mail: Mail) => void,
): Promise<Running> {
  const seen = new Set((await readMail(address)).map(({ id }) => id));
  const timer = setInterval(async () => {
    for (const mail of await readMail(address).catch(() => [])) {
      if (!seen.has(mail.id)) onMail(mail);
      seen.add(mail.id);
    }
  }, 1000);
  return { stop: async () => clearInterval(timer) };
}
