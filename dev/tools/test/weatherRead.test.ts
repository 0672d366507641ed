import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { spcText } from "../../weather/Formats";

const at = "2024-05-06T22:10:00.000Z";
const hail = { hazard: "hail", magnitude: 1.75, lat: 35.5, lng: -97.5, at };

test("weather:read prints each signal, and a bad reissue is named and removes nothing", () => {
  const folder = mkdtempSync(path.join(tmpdir(), "hailstep-weather-"));
  const files = {
    "240506_rpts_filtered.csv": spcText([hail]),
    "240506_rpts.csv": "<!DOCTYPE html><title>Not found</title>",
  };
  for (const [name, text] of Object.entries(files)) {
    writeFileSync(path.join(folder, name), text);
  }
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    ["--import", "tsx", "dev/tools/weatherRead.ts", ...Object.keys(files)],
    { encoding: "utf8", env: { ...process.env, INIT_CWD: folder } },
  );
  rmSync(folder, { recursive: true });

  expect(JSON.parse(stdout)).toMatchObject({
    hazard: "hail",
    magnitude: 1.75,
    occurredAt: at,
    geometry: { type: "Point", coordinates: [-97.5, 35.5] },
  });
  expect(stderr).toMatch(/240506_rpts\.csv.*(HTML|web page)/);
  expect(status).toBe(1);
});
