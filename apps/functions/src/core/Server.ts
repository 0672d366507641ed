import type { App } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import type { Auth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import type { Firestore } from "firebase-admin/firestore";
import { createHmac } from "node:crypto";
import { z } from "zod";
import type { Notifier } from "../inbox/Notifier";
import { createMailer } from "../mail/Mailer";
import type { Mailer } from "../mail/Mailer";
import type { MediaStore } from "../media/MediaStore";
import { readSettings } from "./Settings";
import type { Env } from "./Settings";

/** What an entry point hands in. */
export type Services = {
  app: App;
  env: Env;
  /** The settings that are bound from Secret Manager. */
  secrets: string[];
  now(): Date;
  createMediaStore(env: Env): MediaStore;
  createNotifier(db: Firestore): Notifier;
};

/** What every handler, job and schedule works with. */
export type Server = Pick<Services, "env" | "now"> & {
  db: Firestore;
  auth: Auth;
  mailer: Mailer;
  mediaStore: MediaStore;
  notifier: Notifier;
  /** A keyed hash in hex, useless to whoever has only the database. */
  keyedHash(...parts: string[]): string;
};

const settingsSchema = z.object({ CODE_SECRET: z.string().min(32) });

export function createServer({ app, env, now, ...services }: Services): Server {
  const { CODE_SECRET } = readSettings(settingsSchema, env);
  const db = getFirestore(app);
  return {
    env,
    now,
    db,
    auth: getAuth(app),
    mailer: createMailer(env),
    mediaStore: services.createMediaStore(env),
    notifier: services.createNotifier(db),
    keyedHash: (...parts) =>
      createHmac("sha256", CODE_SECRET)
        .update(JSON.stringify(parts))
        .digest("hex"),
  };
}
