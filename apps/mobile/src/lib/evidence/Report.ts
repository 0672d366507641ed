import type { Door, Workspace } from "@hailstep/domain";
import { sumBy } from "es-toolkit";
import { currentLanguage, t } from "../../i18n";
import { disclaimerText } from "../Disclaimer";
import { formatCoordinate, formatDate } from "../Format";
import { markup } from "@hailstep/file-formats";
import { overview } from "./Overview";
import { PAGE_ROOM, paginate, paragraph, section } from "./Pages";
import type { Block } from "./Pages";
import { photoRows } from "./PhotoBlocks";
import type { PrintedPhoto } from "./PhotoBlocks";
import { signalBlocks, stormRow } from "./SignalBlocks";
import type { Entry } from "./Entry";
import { styles } from "./Styles";

export type Report = {
  workspace: Pick<Workspace, "name" | "timeZone">;
  preparedAt: Date;
  title: string;
  door: Door;
  entries: readonly Entry[];
};

function opening({ title, door, entries }: Report): Block[] {
  return [
    paragraph("title", title),
    paragraph("lead", door.address ?? ""),
    paragraph("body", formatCoordinate(door)),
    overview(door, entries),
  ];
}

function printed(report: Report, blocks: Block[]): string {
  const { workspace, preparedAt, title } = report;
  const date = formatDate(preparedAt, workspace.timeZone);
  const pages = paginate(
    blocks,
    markup`<b>${workspace.name}</b><span>${t("evidence.pdf.prepared", { date })}</span>`,
    markup`<b>${t("common.disclaimer.title")}.</b> ${disclaimerText()}`,
  );
  return markup`<!doctype html>
    <html lang="${currentLanguage()}">
      <head>
        <meta charset="utf-8"><meta name="viewport" content="width=816">
        <title>${title}</title><style>${styles}</style>
      </head>
      <body>${pages}</body>
    </html>`.html;
}

/** A case: each record with its whole lineage, then the photos. */
export function caseHtml(report: Report, photos: PrintedPhoto[]): string {
  const { entries, workspace } = report;
  return printed(report, [
    ...opening(report),
    ...section(t("evidence.case.signals"), entries.flatMap(signalBlocks)),
    ...section(t("photos.title"), photoRows(photos, workspace.timeZone)),
  ]);
}

/** As many of the entries, one for each storm, as fit on one page. */
export function historyHtml(
  report: Report,
  shown = Math.min(10, report.entries.length),
): string {
  const entries = report.entries.slice(0, shown);
  const count = report.entries.length - shown;
  const blocks = [
    ...opening({ ...report, entries }),
    ...section(t("evidence.case.signals"), [
      paragraph(
        "body",
        t(shown ? "evidence.pdf.within" : "evidence.case.noSignals"),
      ),
      ...entries.map(stormRow),
      paragraph("body", count > 0 ? t("evidence.pdf.more", { count }) : ""),
    ]),
  ];
  const fits = shown <= 1 || sumBy(blocks, (b) => b.height) <= PAGE_ROOM;
  return fits ? printed(report, blocks) : historyHtml(report, shown - 1);
}
