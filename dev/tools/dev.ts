import { createServer } from "@hailstep/functions/src/core";
import qrcode from "qrcode-terminal";
import { createDriver } from "../drive";
import { LOGINS, seedSampleOnce } from "../sample";
import { readDevOptions } from "../stack/DevOptions";
import { startEmulators } from "../stack/Emulators";
import { prepareDevFunctions } from "../stack/Functions";
import { watchMail } from "../stack/Inbox";
import { startMetro } from "../stack/Metro";
import { startNeighbours } from "../stack/Neighbours";
import { DEV_PORTS as ports, requireFree } from "../stack/Ports";
import { requireEmulators } from "../stack/Programs";
import { fireSchedules } from "../stack/Schedules";
import { fromRoot, runTool } from "../stack/Tool";
import { createDevServices } from "../standIns/server/Services";

/** Of the emulators' output: the fake notifier's pushes, and errors. */
const WORTH_SHOWING = /Push to |"severity":"ERROR"/;

runTool(async (keep) => {
  const options = readDevOptions(process.argv.slice(2));
  const { host, forPhone } = options;
  const folder = fromRoot(".local", "dev", options.dataName);
  requireEmulators();
  await requireFree(ports, host);
  console.log("Starting Hailstep…");

  const run = { ...options, folder, ports };
  const { env, preview, inboxAddress } = await startNeighbours(keep, run);
  await prepareDevFunctions(folder, env);
  const programs = await Promise.all([
    startEmulators(keep, {
      ...run,
      withFunctions: true,
      keepsData: true,
      onLine: (line) => WORTH_SHOWING.test(line) && console.log(line),
    }),
    startMetro(keep, { folder, port: ports.metro, preview, forPhone }),
  ]);
  await seedSampleOnce(createDriver(createServer(createDevServices(env))));
  keep(fireSchedules(preview));
  keep(
    await watchMail(inboxAddress, ({ to, subject }) =>
      console.log(`Mail to ${to[0]?.address}: ${subject}`),
    ),
  );

  const address = `${forPhone ? "exp" : "http"}://${host}:${ports.metro}`;
  if (forPhone) qrcode.generate(address, { small: true });
  console.log(`
Hailstep is running.

  ${forPhone ? "Expo Go        " : "Browser preview"}  ${address}
  Mail             ${inboxAddress}
  Data and logs    ${folder}

Test logins. Each sign-in code shows here and in the mail.
${LOGINS.map(({ email, role }) => `  ${email.padEnd(20)} ${role}`).join("\n")}

Ctrl-C stops everything and keeps the data.
`);
  await Promise.race(programs.map(({ ended }) => ended));
  throw new Error(`A server has stopped: see the logs in ${folder}.`);
});
