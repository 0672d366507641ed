import { expect, test } from "@playwright/test";
import { range } from "es-toolkit";
import { functionAddress } from "../dev/stack/Functions";

const REFUSALS = { requestCode: "malformed", listWorkspaces: "signed_out" };

test("each of many calls at once reaches its own function, on a new connection", async () => {
  const { preview } = JSON.parse(process.env.HAILSTEP_STACK);
  const calls = range(50).flatMap(() => Object.entries(REFUSALS));
  await Promise.all(
    calls.map(async ([name, reason]) => {
      const reply = await fetch(functionAddress(preview, name), {
        method: "POST",
        headers: { "Content-Type": "application/json" },
        body: JSON.stringify({ data: {} }),
      });
      expect(reply.headers.get("Connection")).toBe("close");
      expect((await reply.json()).error.details.reason).toBe(reason);
    }),
  );
});
