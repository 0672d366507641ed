import type { Signal, SourceRef } from "@hailstep/storms";
import { compact } from "es-toolkit";
import { t } from "../../i18n";
import { formatCoordinate, formatDate, formatDateTime } from "../Format";
import { localDate, signalTitle, signalWhen } from "../weather";
import { badge } from "./Diagram";
import { standingOf } from "./Entry";
import type { Entry } from "./Entry";
import { markup } from "@hailstep/file-formats";
import { TEXT_WIDTH, group, paragraph } from "./Pages";
import type { Block } from "./Pages";

const INDENTED = { width: TEXT_WIDTH - 44 };

const joined = (...parts: (string | null)[]): string =>
  compact(parts).join(" · ");

/** It hangs in the margin, and so takes no height. */
function number(entry: Entry, index: number): Block {
  const mark = markup`<svg viewBox="-10 -10 20 20">${badge(entry, index)}</svg>`;
  return { ...mark, height: 0 };
}

/** Spelled out, since paper cannot be tapped. */
function linkTo({ url }: SourceRef): Block {
  const link = /^https?:\/\//.test(url) ? url : "";
  return paragraph("small", url, { ...INDENTED, link });
}

function sourceBlock(signal: Signal, source: SourceRef, place: number): Block {
  const { hazard, timeZone } = signal;
  const { magnitude, issuedAt, absentSince, point } = source;
  const at = (time: string): string => formatDateTime(time, timeZone);
  const version = t(`weather.lineage.${place === 0 ? "current" : "earlier"}`);
  const facts = compact([
    joined(
      `${version}: ${signalTitle({ hazard, magnitude })}`,
      signal.endedAt ? null : at(source.occurredAt),
      point && formatCoordinate(point),
    ),
    joined(
      `${t("weather.lineage.originalId")} ${source.originalId}`,
      issuedAt && `${t("weather.lineage.issued")} ${at(issuedAt)}`,
      `${t("weather.lineage.retrieved")} ${at(source.retrievedAt)}`,
    ),
    absentSince &&
      t("weather.lineage.absent", { date: formatDate(absentSince, "UTC") }),
  ]);
  return group(
    "source",
    6,
    paragraph("body", joined(source.provider, source.product), INDENTED),
    ...facts.map((line) => paragraph("small", line, INDENTED)),
    linkTo(source),
  );
}

/** A long lineage runs on to the next page. */
export function signalBlocks(entry: Entry, index: number): Block[] {
  const { signal, change = "" } = entry;
  const lineage = signal.sources.map((source, place) =>
    sourceBlock(signal, source, place),
  );
  const head = group(
    "signal",
    10,
    number(entry, index),
    paragraph("lead", signalTitle(signal)),
    paragraph("body", signalWhen(signal)),
    paragraph("body", standingOf(entry)),
    group("changed", 0, paragraph("body", change)),
    ...lineage.slice(0, 1),
  );
  return [head, ...lineage.slice(1)];
}

export function stormRow(entry: Entry, index: number): Block {
  const { signal } = entry;
  const [source] = signal.sources;
  const title = `${localDate(signal)}: ${signalTitle(signal)}`;
  return group(
    "storm",
    7,
    number(entry, index),
    paragraph("body", title),
    paragraph("small", joined(standingOf(entry), source.provider)),
    linkTo(source),
  );
}
