import type { Reason } from "@hailstep/domain";
import { HttpsError } from "firebase-functions/v2/https";
import type { FunctionsErrorCode } from "firebase-functions/v2/https";

const CODES: Partial<Record<Reason, FunctionsErrorCode>> = {
  signed_out: "unauthenticated",
  not_member: "permission-denied",
  admins_only: "permission-denied",
  owner_only: "permission-denied",
  not_yours: "permission-denied",
  not_found: "not-found",
  malformed: "invalid-argument",
  rate_limited: "resource-exhausted",
};

/** A deliberate no. The app words its reason, with `values` filled in. */
export class Refusal extends HttpsError {
  constructor(
    readonly reason: Reason,
    values: Record<string, string | number> = {},
  ) {
    super(CODES[reason] ?? "failed-precondition", reason, { reason, values });
  }
}
