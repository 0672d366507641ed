import type { Message } from "@hailstep/domain";
import { deleteApp } from "firebase-admin/app";
import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { createDriver } from "../../../dev/drive";
import type { Driver } from "../../../dev/drive";
import { listen } from "../../../dev/stack/Listen";
import { serveMedia } from "../../../dev/standIns/server/MediaServer";
import { createDevServices } from "../../../dev/standIns/server/Services";
import { createServer } from "../src/core";
import type { Env } from "../src/core";
import type { Mail } from "../src/mail/Mailer";

export { box } from "../../../dev/drive";

export type TestServer = Driver & {
  projectId: string;
  mail: Mail[];
  pushes: { userId: string; message: Message }[];
  mediaFolder: string;
  stop(): Promise<void>;
};

/** The server's real handlers on a project of their own in the emulators. */
export async function startTestServer(env: Env = {}): Promise<TestServer> {
  const emulator = process.env.FIRESTORE_EMULATOR_HOST;
  if (!emulator || !process.env.FIREBASE_AUTH_EMULATOR_HOST) {
    throw new Error("No emulator is named. Use `npm run test:server`.");
  }
  const projectId = `demo-${randomUUID().slice(0, 8)}`;
  const folder = await mkdtemp(path.join(tmpdir(), "hailstep-media-"));
  const secret = randomUUID();
  const files = await listen(serveMedia({ folder, secret }));
  const settings = {
    DEV_PROJECT_ID: projectId,
    DEV_MEDIA_FOLDER: folder,
    DEV_MEDIA_ADDRESS: files.address,
    CODE_SECRET: secret,
    SMTP_URL: "smtp://127.0.0.1",
    MAIL_FROM: "hailstep@example.com",
    ...env,
  };
  const services = createDevServices(settings, projectId);
  const server = createServer(services);

  const mail: TestServer["mail"] = [];
  const pushes: TestServer["pushes"] = [];
  server.notifier = {
    send: async (userId, message) => void pushes.push({ userId, message }),
  };
  // Mail goes out over SMTP only where a test names a server for it.
  if (!env.SMTP_URL) {
    server.mailer = { send: async (message) => void mail.push(message) };
  }

  return {
    ...createDriver(server),
    projectId,
    mail,
    pushes,
    mediaFolder: folder,
    async stop() {
      await files.stop();
      await deleteApp(services.app);
      await rm(folder, { recursive: true, force: true });
      const documents = `projects/${projectId}/databases/(default)/documents`;
      await fetch(`http://${emulator}/emulator/v1/${documents}`, {
        method: "DELETE",
      });
    },
  };
}

/** Matches the error of a call that was refused for this reason. */
export const refusal = (reason: string): object => ({ details: { reason } });
