const WEATHER_CONTACT = "hailstep-dev@example.com";

/** The functions' settings for taking weather from this source. */
export function weatherEnv(
  source: "sample" | "folder" | "live",
  replayAddress: string,
): Record<string, string> {
  if (source === "live") {
    return {
      WEATHER_EVENTS_URL:
        "https://www.ncei.noaa.gov/pub/data/swdi/stormevents/csvfiles/",
      WEATHER_SPC_URL: "https://www.spc.noaa.gov/climo/reports/",
      WEATHER_RADAR_URL: "https://noaa-mrms-pds.s3.amazonaws.com/",
      WEATHER_WARNINGS_URL: "https://api.weather.gov/",
      WEATHER_CONTACT: process.env.WEATHER_CONTACT ?? WEATHER_CONTACT,
      WEATHER_ORIGIN: "noaa",
      WEATHER_DAYS: "7",
    };
  }
  // Ingestion starts afresh at a new address, so each source has its own.
  const at = (host: string): string =>
    new URL(`/${source}/${host}/`, replayAddress).href;
  return {
    WEATHER_EVENTS_URL: at("events"),
    WEATHER_SPC_URL: at("spc"),
    WEATHER_RADAR_URL: at("radar"),
    WEATHER_WARNINGS_URL: at("nws"),
    WEATHER_CONTACT,
    WEATHER_ORIGIN: source === "sample" ? "sample" : "noaa",
  };
}
