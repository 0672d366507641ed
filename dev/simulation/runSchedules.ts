import { runSchedule } from "./Schedule";
import type { Sabotage } from "./Schedule";

// Usage: runSchedules FIRST_SEED COUNT [receipts|look-back]

export type Findings = { saved: number; faults: string[] };

async function run(
  first: number,
  count: number,
  sabotage?: Sabotage,
): Promise<Findings> {
  const findings: Findings = { saved: 0, faults: [] };
  for (let seed = first; seed < first + count; seed++) {
    await runSchedule(seed, sabotage).then(
      ({ saved }) => (findings.saved += saved),
      ({ message }: Error) => findings.faults.push(`Seed ${seed}: ${message}`),
    );
  }
  return findings;
}

const [first, count, sabotage] = process.argv.slice(2);
void run(Number(first), Number(count), sabotage as Sabotage).then((findings) =>
  console.log(JSON.stringify(findings)),
);
