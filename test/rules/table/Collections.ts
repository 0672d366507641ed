import {
  ADMINS,
  AUTHOR,
  AUTHOR_AND_ADMINS,
  IN_SIGHT,
  MEMBERS,
  USERS,
} from "./People";

const readBy = (people) => ({ get: people, list: people });
const SERVER_ONLY = {};
const AT_THE_TOP = { under: () => "" };

/**
 * Who may get, list, create, update and delete the scene's document in each
 * collection. Whatever is not named must be denied. `edit` is the update tried.
 */
export const COLLECTIONS = {
  users: {
    ...AT_THE_TOP,
    id: (scene) => scene.author.id,
    get: AUTHOR,
    update: AUTHOR,
    edit: { displayName: "Renamed" },
  },
  inbox: {
    under: (scene) => `users/${scene.author.id}/`,
    ...readBy(AUTHOR),
    update: AUTHOR,
    edit: { read: true },
  },
  workspaces: { ...AT_THE_TOP, id: (scene) => scene.workspaceId, get: MEMBERS },
  jobs: { ...AT_THE_TOP, id: (scene) => scene.backupId, get: ADMINS },
  stormSignals: { ...AT_THE_TOP, ...readBy(USERS) },
  storms: { ...AT_THE_TOP, ...readBy(USERS) },
  sourceHealth: { ...AT_THE_TOP, ...readBy(USERS) },
  accounts: AT_THE_TOP,
  signInCodes: AT_THE_TOP,
  limits: AT_THE_TOP,
  weatherDays: AT_THE_TOP,
  weatherLedgers: AT_THE_TOP,
  radarHours: AT_THE_TOP,

  memberships: {
    id: (scene) => scene.author.id,
    get: AUTHOR_AND_ADMINS,
    list: ADMINS,
  },
  teammates: readBy(MEMBERS),
  addressCells: readBy(MEMBERS),
  watchAreas: readBy(MEMBERS),
  territories: {
    id: (scene) => scene.territoryId,
    ...readBy(["inside", ...ADMINS]),
  },
  pins: readBy(IN_SIGHT),
  visits: readBy(IN_SIGHT),
  doNotKnockMarks: readBy(IN_SIGHT),
  followUps: readBy(IN_SIGHT),
  deals: readBy(IN_SIGHT),
  dealNotes: readBy(IN_SIGHT),
  photos: readBy(IN_SIGHT),
  tombstones: readBy(IN_SIGHT),
  routes: readBy(AUTHOR_AND_ADMINS),
  evidenceCases: readBy(ADMINS),
  cellTotals: readBy(ADMINS),
  invites: SERVER_ONLY,
  roster: SERVER_ONLY,
  receipts: SERVER_ONLY,
  photoFiles: SERVER_ONLY,
  activity: SERVER_ONLY,
  backups: SERVER_ONLY,
  erasures: SERVER_ONLY,
  recentTotals: SERVER_ONLY,
  weekTotals: SERVER_ONLY,
  monthTotals: SERVER_ONLY,
  imports: SERVER_ONLY,
  importParts: SERVER_ONLY,
  importPieces: SERVER_ONLY,
};
