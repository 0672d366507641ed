import { upload } from "../../../apps/functions/src/photos/test/Uploads";
import { AREA, DOOR, NEW_ID } from "../Scene";
import { ADMINS, EVERYONE, IN_SIGHT, MEMBERS, OWNER, USERS } from "./People";

const TIME_ZONE = { timeZone: "America/Denver" };
const FILTER = {
  from: "2026-05-01",
  to: "2026-05-31",
  repId: null,
  territoryId: null,
};

const here = (may, more = () => ({}), taken) => ({
  may,
  input: (scene, me) => ({
    workspaceId: scene.workspaceId,
    ...more(scene, me),
  }),
  taken,
});
const ofBackup = ({ backupId }) => ({ backupId });
const ofImport = ({ importId }) => ({ importId });

/**
 * Who may make each call, and a sound input for it. `taken` puts the id of an
 * existing row where a new one belongs.
 */
export const CALLS = {
  requestCode: { may: EVERYONE, input: () => ({ email: "new@example.com" }) },
  verifyCode: { may: EVERYONE, input: (scene) => scene.signIn },
  acceptInvite: {
    may: EVERYONE,
    input: (scene) => ({ code: scene.inviteCode }),
  },
  listWorkspaces: { may: USERS, input: () => ({}) },
  createWorkspace: {
    may: USERS,
    input: () => ({ id: NEW_ID, name: "New Roofing", ...TIME_ZONE }),
    taken: (scene) => ({ id: scene.workspaceId }),
  },
  deleteAccount: {
    may: USERS.filter((person) => !/owner/i.test(person)),
    input: (_, me) => ({ typedEmail: me.email }),
  },
  findTowns: { may: USERS, input: () => ({ text: "Enid", ...TIME_ZONE }) },
  namePlace: { may: USERS, input: () => ({ lat: DOOR.lat, lng: DOOR.lng }) },

  pushChanges: here(MEMBERS, (_, me) => ({ authorId: me.id, changes: [] })),
  searchDoors: here(MEMBERS, () => ({ text: DOOR.address })),
  uploadPhoto: here(
    IN_SIGHT,
    ({ pinId }, me) => upload(me, pinId, { id: NEW_ID }),
    ({ pinId, photoId }, me) => upload(me, pinId, { id: photoId }),
  ),
  signPhotos: here(IN_SIGHT, ({ pinId, photoId }) => ({
    pinId,
    photoIds: [photoId],
  })),

  listTeam: here(ADMINS),
  sendInvites: here(ADMINS, () => ({
    emails: ["new@example.com"],
    role: "rep",
  })),
  revokeInvite: here(ADMINS, ({ inviteId }) => ({ inviteId })),
  changeRole: here(ADMINS, ({ outside }) => ({
    userId: outside.id,
    role: "admin",
  })),
  removeMember: here(ADMINS, ({ outside, inside }) => ({
    userId: outside.id,
    heirId: inside.id,
  })),
  saveTerritories: here(ADMINS, ({ territoryId: id, outside }) => ({
    territories: [{ id, name: "Renamed", repIds: [outside.id] }],
  })),
  deleteTerritory: here(ADMINS, ({ territoryId }) => ({ territoryId })),

  startImport: here(
    ADMINS,
    () => ({
      importId: NEW_ID,
      kind: "leads",
      name: "leads.csv",
      source: null,
      rows: 1,
      bounds: null,
    }),
    ofImport,
  ),
  sendImportPart: here(ADMINS, (scene) => ({
    importId: scene.openImportId,
    part: 0,
    houses: [],
    leads: [],
    boundaries: [],
    skipped: [],
  })),
  finishImport: here(ADMINS, (scene) => ({ importId: scene.openImportId })),
  listImports: here(ADMINS),
  readImport: here(ADMINS, ofImport),
  readImportReport: here(ADMINS, ({ importId }) => ({ importId, fromPart: 0 })),
  placeLead: here(ADMINS, ({ importId }) => ({
    importId,
    part: 0,
    line: 2,
    place: { lat: 36, lng: -97 },
  })),
  takeImportBack: here(ADMINS, ofImport),
  countHouses: here(ADMINS, () => ({ area: AREA })),
  pinHouses: here(
    ADMINS,
    () => ({
      importId: NEW_ID,
      area: AREA,
      name: "Oak Hills",
    }),
    ofImport,
  ),

  getReport: here(ADMINS, () => ({ filter: FILTER })),
  noteReportExport: here(ADMINS),
  exportRows: here(ADMINS, () => ({ what: "pins", after: null })),
  listActivity: here(ADMINS, () => ({ after: null })),
  eraseHomeowner: here(ADMINS, ({ barePinId: pinId }) => ({ pinId })),
  findDeletedDoors: here(ADMINS, () => ({ text: DOOR.address })),
  backUpNow: here(ADMINS),
  listBackups: here(ADMINS),
  downloadBackup: here(ADMINS, ofBackup),

  previewRestore: here(OWNER, ofBackup),
  restoreBackup: here(OWNER, ofBackup),
  renameWorkspace: here(OWNER, () => ({ name: "Renamed Roofing" })),
  changeTimeZone: here(OWNER, () => TIME_ZONE),
  transferOwnership: here(OWNER, ({ admin }) => ({ userId: admin.id })),
  deleteWorkspace: here(OWNER, () => ({ typedName: "Sample Roofing" })),
  takeBackWorkspace: here(OWNER),
};
