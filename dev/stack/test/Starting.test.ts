import { readDevOptions } from "../DevOptions";
import { LOOPBACK, listen } from "../Listen";
import { requireFree } from "../Ports";

test("a run is on loopback unless told otherwise, and keeps replays apart from samples", () => {
  expect(readDevOptions([])).toMatchObject({
    host: "127.0.0.1",
    dataName: "sample",
  });
  const replay = readDevOptions([
    "--weather",
    __dirname,
    "--today",
    "2024-05-28",
  ]);
  expect(replay.dataName).toBe("replay-2024-05-28");
  expect(new Date(Date.now() + replay.clockOffsetMs).toISOString()).toMatch(
    /^2024-05-28T/,
  );
});

test.each([
  ["--today", "2024-02-30", /takes a date such as/],
  ["--weather", "no-such-folder", /no-such-folder is neither/],
])("%s %s is refused with its cause", (option, value, cause) => {
  expect(() => readDevOptions([option, value])).toThrow(cause);
});

test("a busy port is named, with what needs it", async () => {
  const { port, stop } = await listen(undefined);
  await expect(requireFree({ smtp: port }, LOOPBACK)).rejects.toThrow(
    `Port ${port} (smtp) is busy`,
  );
  await stop();
});
