import {
  FORMAT,
  insert,
  outlineFields,
  territoryToken,
} from "@hailstep/domain";
import { deleteApp, initializeApp } from "firebase-admin/app";
import { FieldValue } from "firebase-admin/firestore";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { createServer as createHttpServer } from "node:http";
import { tmpdir } from "node:os";
import path from "node:path";
import { createDiskMediaStore } from "../../../dev/standIns/server/DiskMediaStore";
import { serveMedia } from "../../../dev/standIns/server/MediaServer";
import { userFor } from "../src/accounts/Users";
import {
  answerCall,
  createServer,
  membershipRef,
  tableRef,
  userRef,
} from "../src/core";
import { runJob } from "../src/jobs";
import { commitRows } from "../src/rows";
import { handlers, jobKinds } from "../src/Subjects";
import { newMembership, saveMemberships } from "../src/team/Memberships";

/** The server's real handlers on a project of their own in the emulators. */
export async function startTestServer(env = {}) {
  const emulator = process.env.FIRESTORE_EMULATOR_HOST;
  if (!emulator || !process.env.FIREBASE_AUTH_EMULATOR_HOST) {
    throw new Error("No emulator is named. Use `npm run test:server`.");
  }
  const projectId = `demo-${randomUUID().slice(0, 8)}`;
  const app = initializeApp(
    { projectId, serviceAccountId: "emulator@example.invalid" },
    projectId,
  );
  const mediaFolder = await mkdtemp(path.join(tmpdir(), "hailstep-media-"));
  const media = { folder: mediaFolder, secret: randomUUID() };
  const files = createHttpServer(serveMedia(media)).listen(0, "127.0.0.1");
  await once(files, "listening");
  const address = `http://127.0.0.1:${files.address().port}`;

  const mail = [];
  const pushes = [];
  let offset = 0;
  const real = createServer({
    app,
    env: {
      CODE_SECRET: randomUUID(),
      SMTP_URL: "smtp://127.0.0.1",
      MAIL_FROM: "hailstep@example.com",
      ...env,
    },
    secrets: [],
    now: () => new Date(Date.now() + offset),
    createMediaStore: () => createDiskMediaStore({ ...media, address }),
    createNotifier: () => ({
      send: async (userId, message) => void pushes.push({ userId, message }),
    }),
  });
  // Mail goes out over SMTP only where a test names a server for it.
  const recorder = { send: async (message) => void mail.push(message) };
  const server = env.SMTP_URL ? real : { ...real, mailer: recorder };
  const { db, now } = server;

  const call = (userId, name, data = {}) =>
    answerCall(server, handlers, name, data, { userId, address: "127.0.0.1" });

  async function addUser(displayName) {
    const email = `${randomUUID()}@example.com`;
    const { id } = await userFor(server, email);
    await userRef(db, id).update({ displayName });
    return { id, email };
  }

  /** A user's phone in one workspace. */
  function phoneOf(user, workspaceId) {
    const deviceId = randomUUID();
    const change = (name, payload, more = {}) => ({
      id: randomUUID(),
      format: FORMAT,
      name,
      payload,
      baseVersion: 0,
      deviceId,
      madeAt: now().toISOString(),
      ...more,
    });
    const callHere = (name, data = {}) =>
      call(user.id, name, { workspaceId, ...data });
    const push = async (changes) =>
      (await callHere("pushChanges", { authorId: user.id, changes })).results;
    const save = async (...given) => (await push([change(...given)]))[0];
    return { ...user, call: callHere, change, push, save };
  }

  async function addCompany(name = "Sample Roofing") {
    const user = await addUser("Sample Owner");
    const workspace = { id: randomUUID(), name, timeZone: "America/Chicago" };
    const { id } = workspace;
    await call(user.id, "createWorkspace", workspace);
    const target = { db, workspace };
    return {
      id,
      target,
      owner: phoneOf(user, id),
      async addMember(role = "rep") {
        const member = await addUser(`Sample ${role}`);
        const membership = newMembership(id, member.id, role, now());
        await db.runTransaction((t) =>
          saveMemberships(t, target, [membership]),
        );
        return phoneOf(member, id);
      },
      /** Stores a territory as it is. Pins that are there already stay out. */
      async addTerritory(area, repIds = []) {
        const territory = {
          id: randomUUID(),
          workspaceId: id,
          name: "Sample territory",
          colour: "#4338CA",
          repIds,
          ...outlineFields(area),
        };
        await commitRows(target, async (_, batch) => {
          const scopes = FieldValue.arrayUnion(territoryToken(territory.id));
          for (const repId of repIds) {
            batch.update(membershipRef(db, id, repId), { scopes });
          }
          return [insert("territories", territory)];
        });
        return territory;
      },
      row: async (table, rowId) =>
        (await tableRef(db, id, table).doc(rowId).get()).data(),
      rows: async (table) =>
        (await tableRef(db, id, table).get()).docs.map((row) => row.data()),
    };
  }

  return {
    projectId,
    server,
    db,
    mail,
    pushes,
    mediaFolder,
    call,
    addUser,
    addCompany,
    phoneOf,
    advance: (ms) => void (offset += ms),
    setClock: (time) => void (offset = new Date(time).getTime() - Date.now()),
    /** Does the trigger's work. With `steps`, takes only that many of each. */
    async runJobs(steps = Infinity) {
      for (let step = 0; step < steps; step++) {
        const queued = db.collection("jobs").where("state", "==", "queued");
        const { docs } = await queued.get();
        if (docs.length === 0) return;
        for (const { id } of docs) {
          await runJob(server, jobKinds, id, steps < Infinity ? 0 : undefined);
        }
      }
    },
    async stop() {
      files.closeAllConnections();
      files.close();
      await deleteApp(app);
      await rm(mediaFolder, { recursive: true, force: true });
      const documents = `projects/${projectId}/databases/(default)/documents`;
      await fetch(`http://${emulator}/emulator/v1/${documents}`, {
        method: "DELETE",
      });
    },
  };
}

/** Matches the error of a call that was refused for this reason. */
export const refusal = (reason) => ({ details: { reason } });

export const box = (south, west, north, east) => ({
  type: "Polygon",
  coordinates: [
    [
      [west, south],
      [east, south],
      [east, north],
      [west, north],
      [west, south],
    ],
  ],
});
