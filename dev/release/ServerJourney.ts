import { FORMAT } from "@hailstep/domain";
import type { CallInput, CallName, CallOutput } from "@hailstep/domain";
import { retry } from "es-toolkit";
import { signInWithCustomToken } from "firebase/auth";
import { httpsCallable } from "firebase/functions";
import type { FirebaseClient } from "@hailstep/mobile/src/lib/firebase/Client";
import { encode } from "jpeg-js";
import assert from "node:assert/strict";
import { randomBytes, randomUUID } from "node:crypto";
import { readMail } from "../stack/Inbox";

const EMAIL = "release@example.com";
const ROOF = { lat: 35.46756, lng: -97.516428, address: "1 Release Check Rd" };

function eventually<T>(find: () => Promise<T | undefined>): Promise<T> {
  return retry(async () => (await find()) ?? assert.fail("It never came"), {
    retries: 200,
    delay: 500,
  });
}

/**
 * Signs in, stores a photo and makes a backup, as a phone would. It gives what
 * it told the server in confidence, which no log may hold.
 */
export async function walkServer(
  { auth, functions }: FirebaseClient,
  inboxAddress: string,
): Promise<string[]> {
  async function call<N extends CallName>(
    name: N,
    input: CallInput<N>,
  ): Promise<CallOutput<N>> {
    return (await httpsCallable(functions, name)(input)).data as CallOutput<N>;
  }

  await call("requestCode", { email: EMAIL });
  const mail = await eventually(async () => (await readMail(inboxAddress))[0]);
  const code = /\d{6}/.exec(mail.text)?.[0] ?? "";
  const { token, user } = await call("verifyCode", { email: EMAIL, code });
  await signInWithCustomToken(auth, token);

  const workspaceId = randomUUID();
  const pinId = randomUUID();
  const mine = { workspaceId, authorId: user.id };
  const now = new Date().toISOString();
  const name = "Sample Roofing";
  await call("createWorkspace", { id: workspaceId, name, timeZone: "UTC" });
  const drop = {
    id: randomUUID(),
    format: FORMAT,
    name: "dropPin",
    payload: { pinId, ...ROOF },
    baseVersion: 0,
    deviceId: randomUUID(),
    madeAt: now,
  };
  await call("pushChanges", { ...mine, changes: [drop] });

  const id = randomUUID();
  const jpeg = encode({ width: 8, height: 8, data: randomBytes(256) }).data;
  const full = jpeg.toString("base64");
  const taken = { takenAt: now, isDated: true, lat: null, lng: null };
  await call("uploadPhoto", {
    workspaceId,
    photo: { id, pinId, authorId: user.id, tag: "roof", caption: "", ...taken },
    files: { full, thumbnail: full },
  });
  const signed = await call("signPhotos", {
    workspaceId,
    pinId,
    photoIds: [id],
  });
  const photoUrl = signed.urls[id]?.full ?? "";
  assert.deepEqual(
    Buffer.from(await (await fetch(photoUrl)).arrayBuffer()),
    jpeg,
  );
  assert.equal((await fetch(photoUrl.replace(/\?.*/, ""))).status, 403);

  await call("backUpNow", { workspaceId });
  const { id: backupId } = await eventually(
    async () => (await call("listBackups", { workspaceId })).backups[0],
  );
  const { url } = await call("downloadBackup", { workspaceId, backupId });
  const backup = JSON.stringify(await (await fetch(url)).json());
  assert(
    backup.includes(ROOF.address) && backup.includes(id),
    "Rows are missing",
  );

  // The place list is the one package that is loaded outside the bundle.
  const towns = await call("findTowns", { text: "Rockwall", timeZone: "UTC" });
  assert.match(JSON.stringify(towns), /Rockwall/);
  return [EMAIL, `"${code}"`, ` ${code}`, token, ROOF.address];
}

/** The web page for deleting one's data takes a browser's form. */
export async function askForDeletion(pageAddress: string): Promise<void> {
  const body = new URLSearchParams({ email: EMAIL });
  const reply = await fetch(pageAddress, { method: "POST", body });
  assert.match(await reply.text(), /We sent a code/);
}
