import { codeInLink } from "@hailstep/domain";
import { randomUUID as newId } from "node:crypto";
import { upload } from "../../apps/functions/src/photos/test/Uploads";
import { box } from "../../apps/functions/test/TestServer";

export const NEW_ID = "00000000-0000-4000-8000-000000000001";
export const LATER = "2030-01-01T15:00:00.000Z";
export const AREA = box(35.44, -97.56, 35.46, -97.54);
export const DOOR = { lat: 35.45, lng: -97.55, address: "1 Sample St" };
export const HOMEOWNER = "Sample Homeowner";

const IDS = [
  "pinId",
  "otherPinId",
  "barePinId",
  "markedPinId",
  "deletedPinId",
  "visitId",
  "noteId",
  "photoId",
  "routeId",
  "caseId",
  "watchAreaId",
  "importId",
  "openImportId",
];

export const routeThrough = ({ pinId, otherPinId }, walker, routeId) => ({
  routeId,
  name: "Sample route",
  assigneeId: walker.id,
  start: { lat: DOOR.lat, lng: DOOR.lng },
  stops: [pinId, otherPinId].map((id) => ({ id, ...DOOR })),
});

async function saveAll(phone, ...changes) {
  const results = await phone.push(
    changes.map((given) => phone.change(...given)),
  );
  expect(results).toMatchObject(changes.map(() => ({ status: "applied" })));
}

async function doFieldWork(scene) {
  const { author, pinId, visitId, noteId } = scene;
  const contact = { name: HOMEOWNER, phone: "" };
  await saveAll(
    author,
    [
      "logOutcome",
      {
        pinId,
        visitId,
        door: DOOR,
        outcome: "appointment",
        contact,
        followUpAt: LATER,
      },
    ],
    ["addDealNote", { pinId, dealId: visitId, noteId, text: HOMEOWNER }],
    ["dropPin", { ...DOOR, pinId: scene.otherPinId }],
    ["dropPin", { ...DOOR, pinId: scene.barePinId, address: null }],
    ["dropPin", { ...DOOR, pinId: scene.deletedPinId }],
    ["markDoNotKnock", { pinId: scene.markedPinId, door: DOOR }],
    ["createRoute", routeThrough(scene, author, scene.routeId)],
  );
  await saveAll(author, ["deletePin", { pinId: scene.deletedPinId }]);
  await author.call(
    "uploadPhoto",
    upload(author, pinId, { id: scene.photoId }),
  );
}

async function doOfficeWork({ owner, pinId, caseId, importId, ...scene }) {
  await saveAll(
    owner,
    ["saveCase", { caseId, pinId, title: "Claim", signals: [], photoIds: [] }],
    [
      "saveWatchArea",
      { id: scene.watchAreaId, name: "Home", lat: 35, lng: -97, miles: 20 },
    ],
  );
  const file = {
    kind: "leads",
    name: "leads.csv",
    source: null,
    rows: 1,
    bounds: null,
  };
  const rows = {
    houses: [],
    leads: [],
    boundaries: [],
    skipped: [{ line: 2, reason: "no_address" }],
  };
  await owner.call("startImport", { ...file, importId });
  await owner.call("sendImportPart", { ...rows, importId, part: 0 });
  await owner.call("finishImport", { importId });
  await owner.call("startImport", { ...file, importId: scene.openImportId });
}

/** A company with a person in each standing and a row of each kind. */
export async function buildScene(backend) {
  const company = await backend.addCompany();
  const { owner } = company;
  const [admin, removed, author, inside, outside] = await Promise.all(
    ["admin", "admin", "rep", "rep", "rep"].map((role) =>
      company.addMember(role),
    ),
  );
  const territory = await company.addTerritory(AREA, [inside.id, removed.id]);
  await company.addTerritory(box(36, -97, 36.1, -96.9), [outside.id]);
  const scene = {
    ...Object.fromEntries(IDS.map((name) => [name, newId()])),
    ...{ owner, admin, removed, author, inside, outside },
    workspaceId: company.id,
    territoryId: territory.id,
  };
  await doFieldWork(scene);
  await doOfficeWork(scene);

  const email = `${newId()}@example.com`;
  await owner.call("sendInvites", { emails: [email], role: "rep" });
  const inviteCode = codeInLink(backend.mail.at(-1).text);
  await backend.call(null, "requestCode", { email });
  const [code] = backend.mail.at(-1).text.match(/\d{6}/);
  const [{ id: inviteId, codeHash }] = await company.rows("invites");

  await owner.call("removeMember", { userId: removed.id, heirId: owner.id });
  const { jobId: backupId } = await owner.call("backUpNow");
  await backend.runJobs();
  return {
    ...scene,
    inviteId,
    inviteCode,
    codeHash,
    backupId,
    signIn: { email, code },
  };
}
