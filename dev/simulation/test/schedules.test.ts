import { simulate } from "../Simulate";

test("no schedule loses a change, applies one twice or leaves a phone astray", async () => {
  const { saved, faults } = await simulate(0, 250);
  expect(faults).toEqual([]);
  expect(saved).toBeGreaterThan(3000);
});

test("the simulation catches a removed receipt check", async () => {
  expect((await simulate(0, 8, "receipts")).faults).toContainEqual(
    expect.stringMatching(/applied twice|landed, and was then refused/),
  );
});

test("the simulation catches a removed cursor look-back", async () => {
  expect((await simulate(0, 12, "look-back")).faults).toContainEqual(
    expect.stringContaining("differ from the server's"),
  );
});
