import { listen } from "../../../../../dev/stack/Listen";
import { serveWeather, weatherEnv } from "../../../../../dev/weather";
import { startTestServer } from "../../../test/TestServer";
import { ingestSchedules } from "../ingest";

export const NOW = new Date("2026-05-08T15:30:00Z");

/** A test server that takes the sample storms from a replay server of its own. */
export async function startTestWeather(env = {}) {
  const replay = serveWeather(() => ({ folder: null, now: NOW }));
  const requests = [];
  const host = await listen((request, response) => {
    requests.push(request);
    const file = Object.entries(weather.files).find(([end]) =>
      request.url.endsWith(end),
    );
    if (weather.answer) weather.answer(request, response, replay);
    else if (file) response.end(file[1]);
    else replay(request, response);
  });
  const server = await startTestServer({
    ...weatherEnv("folder", host.address),
    WEATHER_DAYS: "2",
    ...env,
  });
  server.setClock(NOW);
  const rows = async (table) =>
    (await server.db.collection(table).get()).docs.map((row) => row.data());
  const fire = (name = "") =>
    Promise.all(
      ingestSchedules
        .filter((s) => s.name.includes(name))
        .map((s) => s.run(server.server)),
    );

  const weather = {
    ...server,
    requests,
    /** Served in place of the samples, by the end of the address. */
    files: {},
    /** Answers every request while it is set. */
    answer: null,
    rows,
    fire,
    onMap: async () => (await rows("stormSignals")).filter((s) => !s.retired),
    async ingest(name?) {
      await fire(name);
      await server.runJobs();
    },
    async stop() {
      await host.stop();
      await server.stop();
    },
  };
  return weather;
}
