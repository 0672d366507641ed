import { areaSchema } from "@hailstep/geo";
import { qualifies } from "@hailstep/storms";
import type { StormSignal } from "@hailstep/storms";
import { uniq } from "es-toolkit";
import { z } from "zod";
import { CUT_OFF, FileFault, mphOf, newSignal, sourceRef } from "../Delivery";
import type { Delivery, WeatherFile } from "../Delivery";
import { textOf } from "../Packing";

export const WARNING_EVENT = "Severe Thunderstorm Warning";

const VTEC = /\/O\.(\w{3})\.(\w{4}\.SV\.W\.\d{4})\.\w+-(\d{6})T/;
const time = z.iso
  .datetime({ offset: true })
  .transform((local) => new Date(local).toISOString());
const first = z
  .array(z.string())
  .default([])
  .transform(([value]) => value ?? "");

const featureSchema = z.looseObject({
  properties: z.looseObject({ event: z.unknown(), status: z.unknown() }),
});
const pageSchema = z.union([
  z.object({
    features: z.array(z.unknown()),
    pagination: z.object({ next: z.url() }).optional(),
  }),
  featureSchema.transform((one) => ({
    features: [one],
    pagination: undefined,
  })),
]);
const warningSchema = z.object({
  geometry: areaSchema,
  properties: z.object({
    id: z.string(),
    sent: time,
    expires: time,
    ends: time.nullish(),
    parameters: z.object({
      VTEC: first.pipe(z.string().regex(VTEC)),
      maxHailSize: first,
      maxWindGust: first,
    }),
  }),
});

/** From `1.75`, `Up to .75`, `60 MPH` or `52 knots`. */
function magnitudeIn(text: string): number {
  const value = Number(/\d*\.?\d+/.exec(text)?.[0]);
  return /knot|kt/i.test(text) ? mphOf(value) : value;
}

/** What one message says of its warning, for each hazard that qualifies. */
function signalsOf(
  { geometry, properties }: z.infer<typeof warningSchema>,
  file: WeatherFile,
): StormSignal[] {
  const { id, sent, ends, expires, parameters } = properties;
  const [, action, number, endDate = ""] = VTEC.exec(parameters.VTEC) ?? [];
  const said = {
    feed: "warnings",
    product: action === "NEW" ? WARNING_EVENT : `${WARNING_EVENT} update`,
    originalId: `20${endDate.slice(0, 2)}.${number}`,
    url: `https://api.weather.gov/alerts/${encodeURI(id)}`,
    issuedAt: sent,
    occurredAt: sent,
    point: null,
  } as const;
  return [
    { hazard: "hail" as const, magnitude: magnitudeIn(parameters.maxHailSize) },
    { hazard: "wind" as const, magnitude: magnitudeIn(parameters.maxWindGust) },
  ]
    .filter(qualifies)
    .map(({ hazard, magnitude }) =>
      newSignal(
        // Numbers start again each year, and every message has the same end.
        `warning/${number}/${endDate}/${hazard}`,
        {
          kind: "warning",
          hazard,
          magnitude,
          basis: "forecast",
          occurredAt: sent,
          endedAt: ends ?? expires,
          geometry,
          status: "preliminary",
          precisionMiles: null,
          sources: [sourceRef({ ...said, magnitude }, file)],
          series: "warnings",
        },
        file,
      ),
    );
}

function jsonOf(file: WeatherFile): unknown {
  const text = textOf(file);
  try {
    return JSON.parse(text);
  } catch {
    throw new FileFault(file, `${CUT_OFF}, or is not JSON`);
  }
}

/** A page of alerts from api.weather.gov: one signal a message and hazard. */
export function readAlerts(file: WeatherFile): Delivery {
  const page = pageSchema.safeParse(jsonOf(file)).data;
  if (!page) throw new FileFault(file, "the file holds no list of alerts");
  const warnings = page.features
    .filter((feature) => {
      const about = featureSchema.safeParse(feature).data?.properties;
      return (
        !about || (about.event === WARNING_EVENT && about.status === "Actual")
      );
    })
    .map((feature) => warningSchema.safeParse(feature).data);
  const signals = warnings.flatMap((one) => (one ? signalsOf(one, file) : []));
  const next = page.features.length > 0 ? page.pagination?.next : undefined;
  return {
    feed: "warnings",
    signals,
    series: [],
    days: uniq(signals.map(({ day }) => day)),
    issuedAt: null,
    skipped: warnings.filter((one) => !one).length,
    cursor: next && (new URL(next).searchParams.get("cursor") ?? undefined),
  };
}
