import { randomUUID } from "node:crypto";
import { readdirSync } from "node:fs";
import { LOGINS, seedSampleOnce } from "../dev/sample";
import { SAMPLE_HOUSES } from "../dev/sample/Houses";
import { tour } from "../dev/tour";
import {
  button,
  en,
  es,
  expect,
  field,
  picture,
  signIn,
  test,
} from "./support";
import { doubleText, faultsOn } from "./support/access";

const SMALL = { width: 360, height: 640 };
const LOOKS = {
  "small-dark-es": { viewport: SMALL, colorScheme: "dark", locale: "es-US" },
  large: { viewport: { width: 430, height: 932 } },
  tablet: { viewport: { width: 820, height: 1180 } },
  "big-text": { viewport: SMALL },
};

// LOOKS=large,tablet takes those looks, and saves a picture of every stop.
const asked = process.env.LOOKS?.split(",");

async function tourAsNewcomer(page, texts, visit) {
  const { account, common, team } = texts;
  await visit({ name: "SignIn" }, () =>
    field(page, account.signIn.email).waitFor(),
  );
  await visit({ name: "AcceptInvite" }, async () => {
    await button(page, account.signIn.haveInvite).click();
    await field(page, team.accept.code).waitFor();
  });
  await button(page, common.back).click();
  await visit({ name: "YourName" }, async () => {
    await signIn(page, `${randomUUID()}@example.com`, texts);
    await field(page, account.name.label).waitFor();
  });
}

for (const look of asked ?? ["small-dark-es"]) {
  test(`every screen opens, with labelled controls of a thumb's size: ${look}`, async ({
    backend,
    openApp,
  }) => {
    test.slow();
    const texts = LOOKS[look].locale ? es : en;
    const seen = [];

    async function inspect(walk, options?) {
      const page = await openApp({
        ...LOOKS[look],
        ...options,
        reducedMotion: "reduce",
      });
      if (look === "big-text") await doubleText(page);
      await walk(page, texts, async ({ name }, arrive) => {
        await test.step(name, arrive);
        seen.push(name);
        if (asked) await picture(page, `${look}/${name.replace(/\W+/g, "-")}`);
        expect.soft(await faultsOn(page), name).toEqual([]);
      });
    }

    await inspect(tourAsNewcomer);
    await seedSampleOnce(backend);
    const { lat: latitude, lng: longitude } = SAMPLE_HOUSES[50];
    await inspect(tour, {
      as: LOGINS[0],
      company: { name: "Sample Roofing" },
      geolocation: { latitude, longitude },
    });

    const screens = readdirSync("apps/mobile/src/screens").flatMap(
      (file) => /^(\w+)Screen\.tsx$/.exec(file)?.[1] ?? [],
    );
    expect(screens.filter((screen) => !seen.includes(screen))).toEqual([]);
  });
}
