import type { Finders, Stop } from "./Stop";

const LEADS = {
  name: "sample-leads.csv",
  mimeType: "text/csv",
  buffer: Buffer.from(
    "Name,Address,Lat,Lng\nPat Example,1 Listed Rd,35.494,-97.545\nLee Example,9 Unlisted Rd,,\nKim Example,7 Unlisted Rd,,\n",
  ),
};

function personalStops({
  texts,
  button,
  text,
  choice,
  field,
}: Finders): Stop[] {
  const { account, company, reports } = texts;
  const { privacy, deleteAccount } = company;
  return [
    {
      name: "Workspaces",
      by: button(/^Sample Roofing/),
      shows: text(account.workspaces.yours),
    },
    {
      name: "Inbox",
      by: button(account.menu.Inbox),
      shows: text(texts.inbox.empty.title).or(text(texts.inbox.storm)),
    },
    {
      name: "Reports",
      by: button(account.menu.Reports),
      shows: text(reports.leaderboard.title),
    },
    {
      name: "Sync",
      by: button(account.menu.Sync),
      shows: text(texts.sync.lastSync),
    },
    {
      name: "Settings",
      by: button(account.menu.Settings),
      shows: choice(texts.settings.dark),
      then: [
        {
          name: "Privacy",
          by: button(privacy.title),
          shows: text(privacy.you.title),
        },
        {
          name: "DeleteAccount",
          by: button(deleteAccount.title),
          shows: text(deleteAccount.ownsTitle).or(
            field(deleteAccount.typeEmail),
          ),
        },
      ],
    },
  ];
}

function adminStops({ page, texts, button, text, field }: Finders): Stop[] {
  const { account, team, territories, addresses, evidence } = texts;
  const territory = button(/^North streets/);
  const unplaced = button(/9 Unlisted Rd/);
  const evidenceCase = button(/Ridge Cap Ln/);
  return [
    {
      name: "Team",
      by: button(account.menu.Team),
      shows: text(/^Rosa Sample/),
      then: [
        {
          name: "Invite",
          by: button(team.invite.title),
          shows: field(team.invite.emails),
        },
      ],
    },
    {
      name: "Territories",
      by: button(account.menu.Territories),
      shows: territory,
      then: [
        { name: "Territory", by: territory, shows: field(territories.name) },
        {
          name: "Territory: draw",
          by: button(territories.draw),
          shows: field(territories.editor.trace),
        },
      ],
    },
    {
      name: "Imports",
      by: button(account.menu.Imports),
      shows: text(addresses.imports.past),
      then: [
        {
          name: "ImportPreview",
          prepare: async () =>
            void page.once("filechooser", (chooser) => chooser.setFiles(LEADS)),
          by: button(addresses.imports.pick),
          shows: button(addresses.preview.start),
          leave: null,
          then: [
            {
              name: "ImportArea",
              by: button(addresses.area.title),
              shows: button(addresses.area.cut),
            },
          ],
        },
        {
          name: "Import",
          by: button(addresses.preview.start),
          shows: unplaced,
          then: [
            {
              name: "PlaceLead",
              by: unplaced,
              shows: button(addresses.place.save),
            },
          ],
        },
      ],
    },
    {
      name: "EvidenceCases",
      by: button(account.menu.EvidenceCases),
      shows: evidenceCase,
      then: [
        {
          name: "EvidenceCase",
          by: evidenceCase,
          shows: button(evidence.case.share),
        },
      ],
    },
  ];
}

function workspaceStop({ texts, button, text }: Finders): Stop {
  const { company, reports } = texts;
  const page = (name: string, title: string, shown: string): Stop => ({
    name,
    by: button(title),
    shows: text(shown),
  });
  const backup = button(/ (kB|MB)/);
  return {
    name: "WorkspaceSettings",
    by: button(texts.account.menu.WorkspaceSettings),
    shows: text(company.settings.ownership),
    then: [
      page("TimeZone", company.timeZone.title, company.timeZone.inUse),
      page("Exports", reports.exports.title, reports.exports.names.contacts),
      {
        ...page("Backups", company.backups.title, ""),
        shows: backup,
        then: [
          {
            ...page("Restore", company.backups.restore, company.restore.stays),
            prepare: () => backup.click(),
            startsJob: true,
          },
        ],
      },
      page(
        "Activity",
        company.activity.title,
        company.activity.deeds.backed_up,
      ),
      page("DeletedDoors", company.deleted.title, company.deleted.hint),
      page("Transfer", company.transfer.title, "Andre Sample"),
      page("DeleteWorkspace", company.delete.title, company.delete.typeName),
    ],
  };
}

export function menuStop(find: Finders): Stop {
  const { menu } = find.texts.account;
  return {
    name: "Menu",
    by: find.button(menu.title),
    shows: find.button(menu.WorkspaceSettings),
    then: [...personalStops(find), ...adminStops(find), workspaceStop(find)],
  };
}
