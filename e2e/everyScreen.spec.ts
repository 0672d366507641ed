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
import { faultsOn, growText } from "./support/access";
import { firstDay } from "./support/firstDay";
import { expectRoomToType } from "./support/keyboard";

const SMALL = { width: 360, height: 640 };
const LOOKS = {
  "small-dark-es": { viewport: SMALL, colorScheme: "dark", locale: "es-US" },
  large: { viewport: { width: 430, height: 932 } },
  tablet: { viewport: { width: 820, height: 1180 } },
  "mid-text-es": { viewport: SMALL, fontScale: 1.3, locale: "es-US" },
  "big-text": { viewport: SMALL, fontScale: 2 },
  "big-text-es": { viewport: SMALL, fontScale: 2, locale: "es-US" },
};

// LOOKS=large,tablet takes those looks, and saves a picture of every stop. It
// also walks a new company's first day, and tries the keyboard everywhere.
const asked = process.env.LOOKS?.split(",");
/** A screen, a sheet and a list, each with a field low down. */
const ALWAYS_TYPED_IN = ["Deal", "Pin: appointment", "RouteBuilder"];

/** A phone in this look, with the visitor that inspects each of its stops. */
async function inspected(openApp, look, options = {}, seen = []) {
  const page = await openApp({
    ...LOOKS[look],
    ...options,
    reducedMotion: "reduce",
  });
  if (LOOKS[look].fontScale) await growText(page, LOOKS[look].fontScale);
  async function visit({ name }, arrive) {
    await test.step(name, arrive);
    seen.push(name);
    if (asked) await picture(page, `${look}/${name.replace(/\W+/g, "-")}`);
    expect.soft(await faultsOn(page), name).toEqual([]);
    if (asked || ALWAYS_TYPED_IN.includes(name)) {
      await expectRoomToType(page, name);
    }
  }
  return { page, texts: LOOKS[look].locale ? es : en, visit };
}

async function tourAsNewcomer({ page, texts, visit }) {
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
    const seen = [];
    await tourAsNewcomer(await inspected(openApp, look, {}, seen));

    await seedSampleOnce(backend);
    const { lat: latitude, lng: longitude } = SAMPLE_HOUSES[50];
    const owner = {
      as: LOGINS[0],
      company: { name: "Sample Roofing" },
      geolocation: { latitude, longitude },
    };
    const { page, texts, visit } = await inspected(openApp, look, owner, seen);
    await tour(page, texts, visit);

    const screens = readdirSync("apps/mobile/src/screens").flatMap(
      (file) => /^(\w+)Screen\.tsx$/.exec(file)?.[1] ?? [],
    );
    expect(screens.filter((screen) => !seen.includes(screen))).toEqual([]);
  });
}

for (const look of asked ?? []) {
  test(`a new owner hands a new rep a first route, past empty and offline screens: ${look}`, async ({
    openApp,
  }) => {
    test.slow();
    await firstDay(() => inspected(openApp, look));
  });
}
