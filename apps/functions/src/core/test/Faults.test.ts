import { GrpcStatus } from "firebase-admin/firestore";
import * as logger from "firebase-functions/logger";
import { untilUncontended } from "../Contention";
import { logFault, rethrowUnquoted } from "../Faults";
import { Refusal } from "../Refusal";

jest.mock("firebase-functions/logger", () => ({ error: jest.fn() }));

const unmet = (message) =>
  Object.assign(new Error(message), { code: GrpcStatus.FAILED_PRECONDITION });

test("a lost race is tried again, and a missing index is not", async () => {
  const commit = jest
    .fn()
    .mockRejectedValueOnce(unmet("The stored version does not match"))
    .mockRejectedValue(unmet("The query requires an index."));
  await expect(untilUncontended(commit)).rejects.toThrow("an index");
  expect(commit).toHaveBeenCalledTimes(2);
});

test("a fault is logged with its code and place, and without what it quotes", () => {
  logFault("It failed", unmet("Sam Sample\nof 1 Sample St"));
  const logged = JSON.stringify(logger.error.mock.calls);
  expect(logged).toMatch(/"code":9.*Faults\.test/);
  expect(logged).not.toContain("Sample");
});

test("a call's crash reaches the runtime without what it quotes, and a refusal as it is", () => {
  expect(() => rethrowUnquoted("call", unmet("Sam Sample"))).toThrow(
    /^INTERNAL$/,
  );
  expect(() => rethrowUnquoted("call", new Refusal("paused"))).toThrow(Refusal);
});
