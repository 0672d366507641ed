import type { LaunchOptions } from "@playwright/test";
import { LOOPBACK } from "../stack/Listen";
import { requireChromium } from "../stack/Programs";

/** The installed Chromium, unable to look up or reach any outside host. */
export function launchOptions(): LaunchOptions {
  return {
    executablePath: requireChromium(),
    args: [
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK}`,
      "--disable-background-networking",
      "--disable-component-update",
      "--disable-gpu",
      "--disable-quic",
      "--disable-sync",
    ],
  };
}
