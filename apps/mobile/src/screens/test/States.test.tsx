import { outlineFields, reportFromRows } from "@hailstep/domain";
import NetInfo from "@react-native-community/netinfo";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { en } from "../../i18n/locales/en";
import { isWaiting, misses, open, sees, setFault, tap, wait } from "./Phone";
import { server } from "./Server";

jest.mock("firebase/firestore", () => require("./Server").firestore);
jest.mock("firebase/auth", () => ({ onAuthStateChanged: () => () => {} }));
jest.mock("../../components/media/Icon", () => ({ Icon: () => null }));
jest.mock("../../components/layout/Sheet", () => ({
  ...jest.requireActual("../../components/layout/Sheet"),
  Sheet: ({ children }) => children,
}));
jest.mock("react-native-progress", () => ({ Bar: () => null }));
jest.useFakeTimers();

const {
  account,
  addresses,
  codes,
  common,
  company,
  inbox,
  reports,
  team,
  territories,
} = en;
const TIME = "2026-05-04T15:00:00.000Z";
const STARTED = { jobId: "job" };
const NO_BACKUPS = { listBackups: { backups: [], jobId: null } };
const PREVIEW = { ...STARTED, createdAt: TIME };
const IMPORT = {
  id: "import",
  kind: "leads",
  name: "leads.csv",
  state: "done",
  jobId: null,
  source: null,
  rows: 1,
  bounds: null,
  parts: 1,
  counts: { added: 1, filled: 0, skipped: 0, unplaced: 0, kept: 0 },
  createdBy: "owner",
  createdAt: TIME,
};
const NO_WORK = reportFromRows(
  { visits: [], deals: [] },
  { from: "2026-05-04", to: "2026-05-04", repId: null, territoryId: null },
  "UTC",
);
const IDS = {
  pinId: "pin",
  dealId: "deal",
  routeId: "route",
  territoryId: "territory",
  importId: "import",
  backupId: "backup",
  stormId: "storm",
  signalId: "signal",
};

function storeJob(fields) {
  const progress = { done: 3, total: 8 };
  const job = { id: "job", kind: "restore", workspaceId: "company", progress };
  act(() => server.store("jobs/job", { ...job, reason: null, ...fields }));
}

/** From a call that hangs, through each way to fail, to a server that is back. */
async function failInEveryWay(call, again, check) {
  expect(isWaiting()).toBe(true);
  check();
  for (let ms = 0; ms < 60_000 && isWaiting(); ms += 15_000) await wait(15_000);
  sees(codes.timed_out);
  for (const [fault, words] of Object.entries({
    crash: codes.server_error,
    down: codes.server_down,
    refusal: codes.admins_only,
    offline: codes.offline,
  })) {
    server.setFault(call, fault);
    await tap(...again);
    sees(words);
    expect(isWaiting()).toBe(false);
    check();
  }
  server.setFault(call, null);
  await tap(...again);
  misses(codes.offline);
}

test.each([
  ["Reports", "getReport", NO_WORK, reports.none],
  ["Imports", "listImports", { imports: [] }, addresses.imports.none],
  ["Import", "readImport", IMPORT, "Added 1 pin"],
  ["Backups", "listBackups", NO_BACKUPS.listBackups, company.backups.none],
  ["Restore", "previewRestore", PREVIEW, company.restore.stays],
  [
    "Activity",
    "listActivity",
    { entries: [], next: null },
    company.activity.none,
  ],
])(
  "%s waits for %s, says why it failed, and loads on Retry",
  async (name, call, reply, loaded) => {
    server.reset({ [call]: reply });
    server.setFault(call, "hang");
    await open(name, IDS);
    await failInEveryWay(call, [common.retry], () => misses(loaded));
    sees(loaded);
  },
);

test.each([
  {
    name: "Invite",
    call: "sendInvites",
    typed: [team.invite.emails, "rep@example.com"],
    taps: [team.invite.send.one],
    reply: {
      results: [{ email: "rep@example.com", outcome: "already_member" }],
    },
    done: "rep@example.com is on the team already.",
  },
  {
    name: "SignIn",
    call: "requestCode",
    typed: [account.signIn.email, "rep@example.com"],
    taps: [account.signIn.sendCode],
    reply: {},
    done: account.signIn.sendAgain,
  },
  {
    name: "WorkspaceSettings",
    call: "renameWorkspace",
    typed: [company.settings.name, "Sample Gutters"],
    taps: [company.settings.rename],
    reply: {},
    done: common.saved,
  },
  {
    name: "DeletedDoors",
    call: "findDeletedDoors",
    typed: [company.deleted.field, "12 Elm St"],
    taps: [company.deleted.search],
    done: company.deleted.searching,
  },
  {
    name: "TimeZone",
    call: "changeTimeZone",
    taps: ["Arizona", company.timeZone.action],
    done: company.paused.recount,
  },
  {
    name: "Exports",
    call: "exportRows",
    taps: [reports.exports.names.pins],
    reply: { text: "", lines: 0, rows: 0, total: 0, next: null },
    done: reports.exports.empty,
  },
  {
    name: "Backups",
    call: "backUpNow",
    taps: [company.backups.backUpNow],
    done: company.backups.backingUp,
  },
])(
  "$name waits for $call, says why it failed, keeps what was typed, and can try again",
  async ({ name, call, typed, taps, reply = STARTED, done }) => {
    server.reset({ ...NO_BACKUPS, [call]: reply });
    storeJob({ state: "running" });
    server.setFault(call, "hang");
    await open(name);
    const [label, text] = typed ?? [];
    if (typed) fireEvent.changeText(screen.getByLabelText(label), text);
    await tap(...taps);
    await failInEveryWay(call, taps, () => {
      if (typed) expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
    });
    sees(done);
  },
);

test.each([
  [
    "Backups",
    {},
    { listBackups: { backups: [], ...STARTED } },
    codes.backup_damaged,
  ],
  ["Backups", { restoreJobId: "job" }, NO_BACKUPS, codes.backup_damaged],
  ["Restore", IDS, { previewRestore: PREVIEW }, codes.backup_damaged],
  [
    "Import",
    IDS,
    { readImport: { ...IMPORT, ...STARTED, state: "working" } },
    codes.backup_damaged,
  ],
  ["Territories", STARTED, {}, territories.pinsNotMoved],
])(
  "%s says when its job can't be heard of, hears again, and says when it has failed",
  async (name, params, replies, advice) => {
    server.reset(replies);
    storeJob({ state: "running" });
    server.setFault("jobs", "hang");
    await open(name, params);
    await wait(15_000);
    sees(codes.timed_out);
    for (const [fault, words] of [
      ["offline", codes.offline],
      ["refusal", codes.denied],
    ]) {
      await setFault("jobs", fault);
      sees(common.job.unheard);
      sees(words);
      expect(isWaiting()).toBe(false);
    }
    server.setFault("jobs", null);
    await tap(common.retry);
    sees("3 of 8");

    storeJob({ state: "failed", reason: "backup_damaged" });
    await wait();
    sees(/stopped before it was done/);
    sees(advice);
    expect(isWaiting()).toBe(false);
  },
);

test.each([
  ["Storms", "storms", en.weather.storms.none.title],
  ["Storms", "watchAreas", en.weather.watch.here],
  ["Signal", "stormSignals", en.weather.missing.title],
  ["Routes", "routes", en.routes.empty.title],
  ["RouteRunner", "routes", en.routes.gone.title],
  ["FollowUps", "followUps", en.followUps.empty.title],
  ["Deals", "deals", en.deals.empty.title],
  ["Deals", "memberships", en.deals.empty.title],
  ["Deal", "deals", en.deals.deal.gone],
  ["Territories", "territories", territories.none],
  ["Territory", "territories", territories.gone],
  ["EvidenceCases", "evidenceCases", en.evidence.list.empty],
  ["Transfer", "teammates", company.transfer.none],
])(
  "%s is not called empty while %s are refused or out of reach",
  async (name, source, empty) => {
    server.reset();
    server.setFault(source, "hang");
    await open(name, IDS);
    await wait(20_000);
    sees(common.slow);

    await setFault(source, "refusal");
    sees(common.couldNotLoad);
    sees(en.sync.headline.behind);
    misses(empty);

    server.setFault(source, "offline");
    server.setFault("pushChanges", "offline");
    await tap(common.retry);
    sees(common.notLoadedYet);
    misses(empty);

    server.setFault(source, null);
    server.setFault("pushChanges", null);
    await tap(common.retry);
    sees(empty);
    sees(en.sync.headline.synced);
  },
);

test("a territory is given no count of pins while the totals are refused", async () => {
  const corners = [
    [-97, 35],
    [-96, 35],
    [-96, 36],
    [-97, 35],
  ];
  const outline = outlineFields({ type: "Polygon", coordinates: [corners] });
  const row = {
    ...outline,
    id: "north",
    name: "North",
    colour: "#4338CA",
    repIds: [],
  };
  server.reset();
  server.storeRows("territories", [row]);
  server.setFault("cellTotals", "refusal");
  await open("Territories");
  await wait(100);
  sees("North");
  misses(/0 pins/);

  server.setFault("cellTotals", null);
  await wait(1000);
  sees(/0 pins/);
});

test("a map whose pins did not load says so, and a tap loads them", async () => {
  server.reset();
  server.setFault("cellTotals", "refusal");
  await open("Map");
  sees(en.map.next.notLoaded);

  server.setFault("cellTotals", null);
  await tap(en.map.next.notLoaded);
  misses(en.map.next.notLoaded);
  sees(en.sync.headline.synced);
});

test("what failed for lack of signal loads by itself when the phone has one again", async () => {
  const tell = (isConnected) =>
    NetInfo.addEventListener.mock.calls.forEach(([hear]) =>
      hear({ isConnected }),
    );
  server.reset(NO_BACKUPS);
  server.setFault("listBackups", "offline");
  await open("Backups");
  sees(common.needsSignal);
  server.setFault("listBackups", null);
  act(() => [false, true].forEach(tell));
  await wait();
  sees(company.backups.none);
});

test("Team says that its invites did not load, and an invite tells of the last thing that failed", async () => {
  const email = "rep@example.com";
  const invite = {
    id: "invite",
    workspaceId: "company",
    email,
    role: "rep",
    language: "en",
    status: "pending",
    expiresAt: TIME,
  };
  server.reset({ listTeam: { emails: {}, invites: [invite] } });
  server.setFault("listTeam", "crash");
  await open("Team");
  sees(team.notLoaded);

  server.setFault("listTeam", null);
  server.setFault("sendInvites", "offline");
  server.setFault("revokeInvite", "refusal");
  await tap(common.retry, email, team.invite.resend, team.invite.revoke);
  sees(codes.admins_only);
  misses(codes.offline);
});

test("an alert's switch moves at once, and moves back with the reason when it is not saved", async () => {
  server.reset();
  server.setFault("profile", "hang");
  await open("Inbox");
  await tap(inbox.alerts.title, inbox.alerts.storms);
  sees(inbox.alerts.mail);
  await wait(15_000);
  sees(codes.timed_out);
  misses(inbox.alerts.mail);

  server.setFault("profile", "refusal");
  await tap(inbox.alerts.storms);
  sees(codes.denied);
});

test("an inbox that was refused says so, and fills by itself once it is let in", async () => {
  server.reset();
  server.setFault("inbox", "hang");
  await open("Inbox");
  expect(isWaiting()).toBe(true);
  await setFault("inbox", "crash");
  sees(codes.server_error);
  misses(inbox.empty.title);

  server.setFault("inbox", null);
  await wait(1000);
  sees(inbox.empty.title);
  await setFault("inbox", "offline");
  sees(inbox.empty.title);
});
