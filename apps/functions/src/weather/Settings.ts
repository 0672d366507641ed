import { HISTORY_DAYS } from "@hailstep/storms";
import { z } from "zod";
import { readSettings, webAddressSchema } from "../core";
import type { Env } from "../core";

const folderSchema = webAddressSchema.transform((address) =>
  address.replace(/\/?$/, "/"),
);

const settingsSchema = z.object({
  WEATHER_EVENTS_URL: folderSchema,
  WEATHER_SPC_URL: folderSchema,
  WEATHER_RADAR_URL: folderSchema,
  WEATHER_WARNINGS_URL: folderSchema,
  /** The NWS asks each client to say who can be reached about it. */
  WEATHER_CONTACT: z.email(),
  /** Whose records those addresses serve. */
  WEATHER_ORIGIN: z.enum(["noaa", "sample"]).default("noaa"),
  WEATHER_DAYS: z.coerce.number().int().min(1).max(1100).default(HISTORY_DAYS),
  WEATHER_TIMEOUT_SECONDS: z.coerce.number().positive().max(90).default(60),
});
export type WeatherSettings = z.output<typeof settingsSchema>;

export function weatherSettings(env: Env): WeatherSettings {
  return readSettings(settingsSchema, env);
}
