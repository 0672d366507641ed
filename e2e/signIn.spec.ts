import { randomUUID } from "node:crypto";
import { button, en, expect, field, shown, signIn, test } from "./support";

const { account, codes, common } = en;

test("a new user signs in, gives their name once and creates a workspace", async ({
  openApp,
}) => {
  const email = `${randomUUID()}@example.com`;
  const page = await openApp();
  await signIn(page, email);
  await field(page, account.name.label).fill("Sample Owner");
  await button(page, common.continue).click();

  for (const name of ["ab", "x".repeat(61)]) {
    await field(page, account.workspaces.name).fill(name);
    await button(page, account.workspaces.create).click();
    await expect(shown(page, codes.workspace_name_length)).toBeVisible();
  }
  await field(page, account.workspaces.name).fill("Sample Roofing");
  await button(page, account.workspaces.create).click();
  await expect(shown(page, "Long-press to add a pin")).toBeVisible();

  await page.reload();
  await expect(shown(page, "Long-press to add a pin")).toBeVisible();
  const second = await openApp();
  await signIn(second, email);
  await expect(shown(second, "Sample Roofing")).toBeVisible();
});

test("the e-mail is kept when the server is out of reach or takes 15 s", async ({
  openApp,
}) => {
  const page = await openApp();
  const email = field(page, account.signIn.email);
  const send = button(page, account.signIn.sendCode);
  await email.fill("Rep@Example.com");

  await page.route("**/requestCode", (route) => route.abort());
  await send.click();
  await expect(shown(page, codes.offline)).toBeVisible();
  await expect(email).toHaveValue("Rep@Example.com");

  await page.route("**/requestCode", () => {});
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  await send.click();
  await expect(send).toHaveAttribute("aria-busy", "true");
  await page.clock.runFor(14_000);
  await expect(send).toHaveAttribute("aria-busy", "true");
  await page.clock.runFor(1_100);
  await expect(shown(page, codes.timed_out)).toBeVisible();
  await expect(email).toHaveValue("Rep@Example.com");
});
