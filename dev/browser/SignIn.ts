import { account as english } from "@hailstep/mobile/src/i18n/locales/en/account";
import type { Page } from "@playwright/test";
import { readMail } from "../stack/Inbox";
import type { Mail } from "../stack/Inbox";
import type { Stack } from "../stack/Neighbours";

/** The mail that the local SMTP server holds for an address, oldest first. */
export async function mailFor(stack: Stack, email: string): Promise<Mail[]> {
  const all = await readMail(stack.inboxAddress);
  return all.filter(({ to }) => to.some(({ address }) => address === email));
}

/** Signs in through the screens, with the code from the mail. */
export async function signIn(
  page: Page,
  stack: Stack,
  email: string,
  words = english.signIn,
): Promise<void> {
  const earlier = (await mailFor(stack, email)).length;
  await page.getByRole("textbox", { name: words.email }).fill(email);
  await page.getByRole("button", { name: words.sendCode }).click();
  const field = page.getByRole("textbox", { name: words.code });
  await field.waitFor();

  // The inbox lists a message a moment after it has accepted it.
  let mail: Mail | undefined;
  for (let tries = 0; !mail && tries < 100; tries++) {
    if (tries > 0) await page.waitForTimeout(100);
    mail = (await mailFor(stack, email))[earlier];
  }
  await field.fill(/\d{6}/.exec(mail?.text ?? "")?.[0] ?? "");
  await page.getByRole("button", { name: words.title, exact: true }).click();
}
