import { readFile, rm } from "node:fs/promises";
import path from "node:path";
import { startEmulators } from "../stack/Emulators";
import { prepareDevFunctions } from "../stack/Functions";
import { exportPreview } from "../stack/Metro";
import { startNeighbours } from "../stack/Neighbours";
import type { Stack } from "../stack/Neighbours";
import { freePorts } from "../stack/Ports";
import { installed, requireChromium, startProgram } from "../stack/Programs";
import type { Program } from "../stack/Programs";
import { fromRoot, runTool } from "../stack/Tool";
import type { Keep } from "../stack/Tool";

type Counts = { passed: number; failed: number; skipped: number };
type Figures = Record<string, number | undefined>;

// Usage: test.ts PART[,PART…] [what to pass on to Jest or Playwright]
const [chosen = "", ...passedOn] = process.argv.slice(2);
const parts = chosen.split(",");
const folder = fromRoot(".local", "test", parts.join("-"));
const site = path.join(folder, "site");

/** A runner that failed counts as a failure even where it ran no test. */
async function countsOf<Report>(
  runner: Program,
  file: string,
  read: (report: Report) => Partial<Counts>,
): Promise<Counts> {
  const hasFailed = (await runner.ended) !== 0;
  const report = await readFile(file, "utf8").catch(() => null);
  const counts = report ? read(JSON.parse(report)) : {};
  const { passed = 0, failed = 0, skipped = 0 } = counts;
  return { passed, skipped, failed: Math.max(failed, Number(hasFailed)) };
}

function runJest(keep: Keep, projects: string[]): Promise<Counts> {
  const file = path.join(folder, "jest.json");
  const jest = startProgram(require.resolve("jest/bin/jest"), [
    ...passedOn,
    ...["--json", "--outputFile", file, "--maxWorkers", "100%"],
    ...["--selectProjects", ...projects],
  ]);
  return countsOf<Figures>(keep(jest), file, (report) => ({
    passed: report.numPassedTests,
    failed: report.numFailedTests,
    skipped: report.numPendingTests,
  }));
}

async function runJourneys(keep: Keep, stack: Stack): Promise<Counts> {
  const file = path.join(folder, "journeys.json");
  const playwright = startProgram(
    installed("playwright"),
    ["test", "--config", "e2e", "--reporter", "list,json", ...passedOn],
    {
      env: {
        HAILSTEP_STACK: JSON.stringify({ ...stack, site }),
        PLAYWRIGHT_JSON_OUTPUT_FILE: file,
      },
    },
  );
  return countsOf<{ stats: Figures }>(keep(playwright), file, ({ stats }) => ({
    passed: (stats.expected ?? 0) + (stats.flaky ?? 0),
    failed: stats.unexpected,
    skipped: stats.skipped,
  }));
}

runTool(async (keep) => {
  const withFunctions = parts.includes("e2e");
  const projects = parts.filter((part) => part !== "e2e");
  const run = { folder, ports: await freePorts(), withFunctions };
  await rm(folder, { recursive: true, force: true });

  if (withFunctions) requireChromium();
  const stack = await startNeighbours(keep, run);
  if (withFunctions) await prepareDevFunctions(folder, stack.env);
  const built = withFunctions && exportPreview(keep, site);
  if (parts.some((part) => ["rules", "server", "e2e"].includes(part))) {
    await startEmulators(keep, {
      ...run,
      isBrief: true,
      inOneProcess: withFunctions,
    });
  }

  const results: Counts[] = [];
  if (projects.length > 0) results.push(await runJest(keep, projects));
  await built;
  if (withFunctions) results.push(await runJourneys(keep, stack));

  const sum = (kind: keyof Counts): number =>
    results.reduce((total, counts) => total + counts[kind], 0);
  if (sum("skipped") > 0) console.log(`\n${sum("skipped")} skipped`);
  console.log(`\n${sum("passed")} passed, ${sum("failed")} failed`);
  process.exitCode = sum("failed") > 0 ? 1 : 0;
});
