import { FileFault, readWeatherFile } from "@hailstep/noaa";
import * as logger from "firebase-functions/logger";
import type { Server } from "../../core";
import type { WeatherSettings } from "../Settings";
import { keepHour } from "../storing/RadarHours";
import { storeDelivery } from "../storing/StoreDelivery";
import type { Scope } from "../storing/StoreDelivery";
import { download } from "./Download";
import type { Host, Source } from "./Errand";
import type { Entry } from "./Ledger";

export type Run = Scope & {
  server: Server;
  settings: WeatherSettings;
  source: Source;
};

/**
 * A source's host for one errand. A file joins `files` only once all of it is
 * stored and believed, so one that was left half done is fetched again.
 */
export function openHost(
  run: Run,
  known: Entry["files"],
): Host & Pick<Entry, "files"> {
  const { server, settings, source } = run;
  const urlOf = (path: string): URL => new URL(path, source.address(settings));
  const files: Entry["files"] = {};

  return {
    files,
    async readPage(path) {
      const answer = await download(urlOf(path), settings);
      return typeof answer === "string" ? "" : answer.bytes.toString();
    },
    async ingest(path) {
      const url = urlOf(path);
      const answer = await download(url, settings, known[path]);
      if (answer === "unchanged" && known[path]) files[path] = known[path];
      if (typeof answer === "string") return answer;

      const file = {
        name: url.pathname,
        bytes: answer.bytes,
        retrievedAt: server.now().toISOString(),
        isSample: settings.WEATHER_ORIGIN === "sample",
      };
      const delivery = await readWeatherFile(file, (hour) =>
        keepHour(server, hour),
      );
      if (delivery.feed !== source.feed) {
        throw new FileFault(file, "the file belongs to another source");
      }
      if (delivery.skipped > 0) {
        logger.warn("Odd rows were skipped", { path, count: delivery.skipped });
      }
      if (await storeDelivery(server, delivery, run)) {
        files[path] = answer.validators;
      }
      return delivery;
    },
  };
}
